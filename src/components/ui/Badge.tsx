import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import type { Tone } from '@/lib/theme/palettes';
import { useTheme } from '@/lib/theme/useTheme';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();

  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon icon={icon} size={12} color={tone} />}
      <Text variant="badge" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
}));
