import type { ReactElement, ReactNode } from 'react';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import type { Tone } from '@/lib/theme/palettes';

import { CheckIndicator } from './CheckIndicator';
import { Column } from './Column';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface OptionContent {
  label: string;
  description?: string;
  icon?: IconComponent;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
}

interface OptionRowProps extends OptionContent {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  description,
  icon,
  tone,
  leading,
  trailing,
  role,
  isChecked,
  onPress,
}: OptionRowProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable hasHaptics role={role} aria-checked={isChecked} onPress={onPress} style={styles.row}>
      {icon && <IconTile icon={icon} tone={tone} size={40} />}
      {leading}
      <Column flex={1}>
        <Text variant="rowTitle" color={isChecked ? 'primary' : 'text'}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        ) : null}
      </Column>
      {trailing}
      <CheckIndicator isChecked={isChecked} isRound={role === 'radio'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    padding: spacing.md,
  },
}));
