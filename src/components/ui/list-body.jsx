import { FlashList } from '@shopify/flash-list';
import { useScrollProps } from './use-scroll-props';

// FlashList otherwise anchors the first visible row, which scrolls the header away when a search changes the rows.
const UNANCHORED = { disabled: true };

/** The virtualized body of a screen. It takes FlashList's props. */
export function ListBody({ onRefresh, ...props }) {
  return <FlashList maintainVisibleContentPosition={UNANCHORED} {...useScrollProps(onRefresh)} {...props} />;
}
