import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';

interface ScreenProps {
  /** False for a screen that draws its own header under the status bar. */
  hasTopInset?: boolean;
  children: ReactNode;
}

/** The background, safe area and centered content column of every screen. */
export function Screen({ hasTopInset = true, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: hasTopInset ? top : 0, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth },
}));
