import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';

/** One line of chips that scrolls to the screen's edges. Its parent has the screen gutter. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
