import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import type { Tone } from '@/lib/theme/palettes';

import { Card } from './Card';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';

interface StatisticTileProps {
  icon: IconComponent;
  tone?: Tone;
  value: string | number;
  unit?: string;
  label: string;
}

/** A figure with its icon. Tiles in a Row share its width equally. */
export function StatisticTile({
  icon,
  tone,
  value,
  unit = '',
  label,
}: StatisticTileProps): ReactElement {
  const styles = useStyles();

  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value} ${unit}`.trim()}
      style={styles.tile}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Row wrap gap="xs" align="baseline">
          <Text variant="figure">{value}</Text>
          <Text variant="badge" color="secondary">
            {unit}
          </Text>
        </Row>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  // On a narrow screen the text does not fit beside the icon, and moves under it.
  texts: { flexGrow: 1, flexBasis: 88 },
}));
