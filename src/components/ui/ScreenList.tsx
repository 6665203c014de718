import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/tokens';

import { type PullToRefresh, useScrollProps } from './useScrollProps';

interface ScreenListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** Content that scrolls above the rows, spaced like a screen's. */
  header?: ReactNode;
  refresh?: PullToRefresh;
  /** Omits the gap between rows, for ListGroupItem rows. */
  isGrouped?: boolean;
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
    <FlashList
      {...scrollProps}
      maintainVisibleContentPosition={{ disabled: true }}
      onScrollBeginDrag={Keyboard.dismiss}
      ItemSeparatorComponent={isGrouped ? undefined : RowGap}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : undefined}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  rowGap: { height: spacing.md },
});
