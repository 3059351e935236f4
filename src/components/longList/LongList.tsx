import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { useReadingOrder } from './useReadingOrder';

type Props<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

// Or the list would scroll after a row that moves, such as a ticked task on its way to Done.
const STAY_PUT = { disabled: true };

/** A list of any length. Only the rows near the screen exist, and they are reused as it scrolls. */
export function LongList<Item>(props: Props<Item>) {
  const readingOrder = useReadingOrder(props);
  return <FlashList maintainVisibleContentPosition={STAY_PUT} {...readingOrder} {...props} />;
}
