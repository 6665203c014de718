import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { getForegroundColor } from '@/lib/theme/foregroundColor';
import { useTheme } from '@/lib/theme/useTheme';

interface TabBarItemProps {
  options: BottomTabNavigationOptions;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({ options, isSelected, onPress }: TabBarItemProps): ReactElement {
  const { title = '', tabBarIcon, tabBarBadge: badge } = options;
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'secondary';

  // Five labels cannot grow in one bar, so iOS shows them in the large content viewer, as its own tab bar does.
  return (
    <Touchable
      hasHaptics
      role="tab"
      aria-label={badge ? t('tabWithBadge', { title, badge }) : title}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={styles.tab}
    >
      <View aria-hidden style={styles.icon}>
        {tabBarIcon?.({ focused: isSelected, color: getForegroundColor(theme, color), size: 22 })}
        {badge ? (
          <View style={styles.badge}>
            <Text variant="tab" color="onPrimary" allowFontScaling={false} numberOfLines={1}>
              {badge}
            </Text>
          </View>
        ) : null}
      </View>
      <Text
        variant="tab"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ tones, radii, spacing }) => ({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  icon: { alignSelf: 'stretch', alignItems: 'center' },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    left: '55%',
    minWidth: 16,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: tones.danger.color,
  },
}));
