import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/tokens';

/** Holds a banner under a ListRow, inside the row's card. */
export function RowNotice({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.notice}>{children}</View>;
}

const styles = StyleSheet.create({ notice: { padding: spacing.md, paddingTop: 0 } });
