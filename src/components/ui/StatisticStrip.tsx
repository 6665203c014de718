import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import type { Tone } from '@/lib/theme/palettes';
import { useTheme } from '@/lib/theme/useTheme';

import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Statistic {
  value: string | number;
  label: string;
  tone?: Tone;
  /** Makes the figure a checkbox, such as a list filter. */
  onPress?: () => void;
  isSelected?: boolean;
}

function StatisticCell({
  value,
  label,
  tone,
  onPress,
  isSelected = false,
}: Statistic): ReactElement {
  const { tint, color } = useTheme().tones[tone ?? 'primary'];
  const styles = useStyles();
  const accessibleName = `${label}: ${value}`;

  const content = (
    <>
      <Text variant="figure" color={tone} align="center">
        {value}
      </Text>
      <Text variant="caption" color="secondary" align="center">
        {label}
      </Text>
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="group" aria-label={accessibleName} style={styles.cell}>
        {content}
      </View>
    );
  }

  return (
    <Touchable
      hasHaptics
      role="checkbox"
      aria-label={accessibleName}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.cell, isSelected && { backgroundColor: tint, borderColor: color }]}
    >
      {content}
    </Touchable>
  );
}

/** One line of figures, for use inside a Card. */
export function StatisticStrip({ items }: { items: Statistic[] }): ReactElement {
  const styles = useStyles();

  return (
    <Row align="stretch" style={styles.strip}>
      {items.map((item, index) => (
        <Fragment key={item.label}>
          {index > 0 && <View style={styles.divider} />}
          <StatisticCell {...item} />
        </Fragment>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  strip: { columnGap: 2, marginHorizontal: -spacing.sm, marginVertical: -spacing.xs },
  cell: {
    flex: 1,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  divider: { width: 1, marginVertical: spacing.xs, backgroundColor: colors.divider },
}));
