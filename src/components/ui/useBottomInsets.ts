import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/lib/theme/tokens';

/** Distances from the bottom of the window. */
interface BottomInsets {
  /** Clears the home indicator or the navigation bar. */
  systemInset: number;
  /** Also clears the floating tab bar. */
  tabBarInset: number;
}

export function useBottomInsets(): BottomInsets {
  const systemInset = Math.max(useSafeAreaInsets().bottom, spacing.lg);

  return { systemInset, tabBarInset: systemInset + sizes.tabBar + spacing.lg };
}
