import { BlurView } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SlidingIndicator } from '@/components/ui/SlidingIndicator';
import { useBottomInsets } from '@/components/ui/useBottomInsets';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { useTheme } from '@/lib/theme/useTheme';

import { TabBarItem } from './TabBarItem';

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const { colorScheme } = useTheme();
  const styles = useStyles();
  const { systemInset } = useBottomInsets();

  function selectTab(route: { key: string; name: string }): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });

    if (!event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View style={[styles.container, { bottom: systemInset }]}>
      <View style={styles.pill}>
        <BlurView tint={colorScheme} intensity={40} style={styles.blur} />
        <View style={styles.surface}>
          <View role="tablist" style={styles.tabs}>
            <SlidingIndicator
              index={state.index}
              count={state.routes.length}
              style={styles.indicator}
            />
            {state.routes.map((route, index) => (
              <TabBarItem
                key={route.key}
                options={descriptors[route.key]?.options ?? {}}
                isSelected={index === state.index}
                onPress={() => selectTab(route)}
              />
            ))}
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones, radii, shadows, sizes, spacing }) => ({
  container: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
    paddingHorizontal: spacing.md,
  },
  pill: { borderRadius: radii.pill, boxShadow: shadows.floating },
  blur: { position: 'absolute', inset: 0, overflow: 'hidden', borderRadius: radii.pill },
  surface: {
    height: sizes.tabBar,
    padding: 5,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.tabBar,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  indicator: { borderRadius: radii.pill, backgroundColor: tones.primary.tint },
}));
