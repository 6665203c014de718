import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/tokens';

import { Column } from './Column';
import { RecyclingList, type RecyclingListProps } from './RecyclingList';
import { type PullToRefresh, useScrollProps } from './useScrollProps';

interface ScreenListProps<Item> extends RecyclingListProps<Item> {
  /** Content that scrolls above the rows, spaced like a screen's. */
  header?: ReactNode;
  refresh?: PullToRefresh;
  /** Omits the gap between rows, for ListGroupItem rows. */
  isGrouped?: boolean;
}

// The last gap separates the header from the rows, and is absent when the header shows nothing.
function ListHeader({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column gap="md">
      {children}
      <View />
    </Column>
  );
}

function RowGap(): ReactElement {
  return <View style={styles.rowGap} />;
}

/** The virtualized list of a TabScreen or StackScreen that has `hasList`. */
export function ScreenList<Item>({
  header,
  refresh,
  isGrouped,
  ...props
}: ScreenListProps<Item>): ReactElement {
  const scrollProps = useScrollProps(refresh);

  return (
    <RecyclingList
      {...scrollProps}
      onScrollBeginDrag={Keyboard.dismiss}
      ItemSeparatorComponent={isGrouped ? undefined : RowGap}
      ListHeaderComponent={<ListHeader>{header}</ListHeader>}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  rowGap: { height: spacing.md },
});
