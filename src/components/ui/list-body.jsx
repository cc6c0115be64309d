import { FlashList } from '@shopify/flash-list';
import { createContext, use, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { useScrollProps } from './use-scroll-props';

// FlashList otherwise anchors the first visible row, which scrolls the header away when a search changes the rows.
const UNANCHORED = { disabled: true };

const ItemCountContext = createContext(null);

/** FlashList throws on a layout event for an index that a shorter list no longer has (Shopify/flash-list#2291). */
function ListCell({ index, onLayout, ...props }) {
  const itemCountRef = use(ItemCountContext);

  function handleLayout(event) {
    if (index < itemCountRef.current) onLayout(event);
  }

  return <View testID="list-cell" onLayout={handleLayout} {...props} />;
}

/**
 * The virtualized body of a screen. It takes FlashList's props. FlashList mutates its layout while it renders, so
 * `data` must not change in a render that React can discard (useDeferredValue, startTransition).
 */
export function ListBody({ data, onRefresh, ...props }) {
  const itemCountRef = useRef(data.length);
  useLayoutEffect(() => {
    itemCountRef.current = data.length;
  }, [data.length]);

  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList
        data={data}
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={UNANCHORED}
        {...useScrollProps(onRefresh)}
        {...props}
      />
    </ItemCountContext>
  );
}
