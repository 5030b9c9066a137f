import {
  FlashList,
  useFlashListContext,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

// Keeping the visible rows still would insert new first rows above the viewport.
const CONTENT_POSITION = { disabled: true };

export interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

function Cell({ index, onLayout, ...viewProps }: ViewProps & { index: number }) {
  const list = useFlashListContext();

  function handleLayout(event: LayoutChangeEvent) {
    // FlashList throws when a layout event arrives after the list has shrunk below `index`.
    if (list?.getRef()?.getLayout(index)) {
      onLayout?.(event);
    }
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}

/** FlashList mutates its layout while rendering, so never change `data` in a deferred render. */
export default function VirtualList<Item>(props: VirtualListProps<Item>) {
  return (
    <FlashList
      {...props}
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={CONTENT_POSITION}
    />
  );
}
