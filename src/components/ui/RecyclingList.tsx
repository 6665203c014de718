import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

export interface RecyclingListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A long list that renders only the rows near its viewport. */
export function RecyclingList<Item>(props: RecyclingListProps<Item>): ReactElement {
  return (
    <FlashList
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

// FlashList throws if a row's layout event arrives after its index has left the data, which would
// end the app: https://github.com/Shopify/flash-list/issues/2291
function Cell({ onLayout, ...props }: ViewProps): ReactElement {
  function handleLayout(event: LayoutChangeEvent): void {
    try {
      onLayout?.(event);
    } catch (error) {
      if (!String(error).includes('index out of bounds')) {
        throw error;
      }
    }
  }

  return <View {...props} onLayout={handleLayout} />;
}
