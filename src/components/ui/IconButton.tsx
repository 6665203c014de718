import type { ReactElement } from 'react';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import type { ForegroundColor } from '@/lib/theme/foregroundColor';
import { getRaisedSurface } from '@/lib/theme/surfaces';

import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  raised: 'text',
  primary: 'onPrimary',
  tinted: 'primary',
  neutral: 'secondary',
  plain: 'secondary',
  onGradient: 'onGradient',
} as const;

interface IconButtonProps {
  icon: IconComponent;
  /** The name that screen readers announce. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  color?: ForegroundColor;
  isRound?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  color,
  isRound,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      hasHaptics
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isRound && styles.round]}
    >
      <Icon icon={icon} color={color ?? ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  button: {
    width: theme.sizes.touchTarget,
    height: theme.sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.control,
  },
  round: { borderRadius: theme.radii.pill },
  raised: getRaisedSurface(theme),
  primary: { backgroundColor: theme.colors.primary },
  tinted: { backgroundColor: theme.tones.primary.tint },
  neutral: { backgroundColor: theme.tones.neutral.tint },
  plain: {},
  onGradient: { backgroundColor: theme.colors.onGradientFill },
}));
