import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import type { ButtonAction } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends ButtonAction {
  /** `checkbox` toggles, `radio` is one choice of several, and `button` runs an action or opens a sheet. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  hasMenu?: boolean;
  icon?: IconComponent;
  'aria-label'?: string;
}

export function Chip({
  label,
  role = 'button',
  isSelected = false,
  hasMenu,
  icon,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  const isChecked = role === 'button' ? undefined : isSelected;
  const leadingIcon = isChecked ? Check : icon;

  return (
    <Touchable hasHaptics role={role} aria-checked={isChecked} style={styles.target} {...props}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {leadingIcon && <Icon icon={leadingIcon} size={14} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {hasMenu && <Icon icon={ChevronDown} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
