import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { getForegroundColor } from '@/lib/theme/foregroundColor';
import { useTheme } from '@/lib/theme/useTheme';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  tinted: 'primary',
  danger: 'onPrimary',
  dangerTinted: 'danger',
  onGradient: 'onGradient',
} as const;

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'compact';
  icon?: IconComponent;
  isLoading?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading,
  isDisabled,
  ...props
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      hasHaptics
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.button, styles[size], styles[variant]]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={getForegroundColor(theme, color)} />}
      {icon && !isLoading && <Icon icon={icon} size={18} color={color} />}
      <Text variant="button" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones, radii, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
  regular: { minHeight: sizes.button },
  compact: { minHeight: sizes.touchTarget },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.cardBorder },
  tinted: { backgroundColor: tones.primary.tint },
  danger: { backgroundColor: tones.danger.color },
  dangerTinted: { backgroundColor: tones.danger.tint },
  onGradient: { backgroundColor: colors.onGradientFill },
}));
