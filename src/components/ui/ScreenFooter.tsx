import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { useBottomInsets } from './useBottomInsets';

/** The bar at the bottom of a stack screen that holds its main actions. */
export function ScreenFooter(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const styles = useStyles();
  const { systemInset } = useBottomInsets();

  return <View style={[styles.footer, { paddingBottom: systemInset }]} {...props} />;
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
