import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext } from 'react';
import { RefreshControl, type ScrollViewProps, type ViewStyle } from 'react-native';

import { useTheme } from '@/lib/theme/useTheme';

import { useBottomInsets } from './useBottomInsets';

export interface PullToRefresh {
  isRefreshing: boolean;
  onRefresh: () => void;
}

interface ScrollProps extends Pick<
  ScrollViewProps,
  'refreshControl' | 'keyboardShouldPersistTaps' | 'tabIndex'
> {
  contentContainerStyle: ViewStyle;
}

/** Props for a screen's scroll view or list: the gutter, clearance of the tab bar or home indicator, and pull to refresh. */
export function useScrollProps(refresh?: PullToRefresh): ScrollProps {
  const { colors, spacing } = useTheme();
  const { systemInset, tabBarInset } = useBottomInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;

  return {
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      // An empty state takes the free height, and is centered in it.
      flexGrow: 1,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.sm,
      paddingBottom: isInsideTabs ? tabBarInset : systemInset + spacing.sm,
    },
    refreshControl: refresh && (
      <RefreshControl
        refreshing={refresh.isRefreshing}
        onRefresh={refresh.onRefresh}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.card}
      />
    ),
  };
}
