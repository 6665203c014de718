import type { ReactElement } from 'react';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import type { ForegroundColor } from '@/lib/theme/foregroundColor';

import type { ButtonAction } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps extends ButtonAction {
  color?: ForegroundColor;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  /** Takes the height of its text in the layout, and keeps a full-size touch target. */
  isInline?: boolean;
  /** The position of a label that is narrower than the touch target. */
  justify?: 'center' | 'flex-start';
  isUnderlined?: boolean;
  isDisabled?: boolean;
  role?: 'button' | 'link';
  'aria-label'?: string;
}

export function TextButton({
  label,
  color = 'primary',
  icon,
  trailingIcon,
  isInline,
  justify = 'center',
  isUnderlined,
  isDisabled,
  ...props
}: TextButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      disabled={isDisabled}
      style={[styles.button, isInline && styles.inline, { justifyContent: justify }]}
      {...props}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="link" color={color} style={[styles.label, isUnderlined && styles.underlined]}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
  inline: { marginVertical: -spacing.md },
  label: { flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' },
}));
