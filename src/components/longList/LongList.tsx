import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { useOpeningRows } from './useOpeningRows';
import { useReadingOrder } from './useReadingOrder';

type Props<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

// Or the list would scroll after a row that moves, such as a ticked task on its way to Done.
const STAY_PUT = { disabled: true };
// By itself FlashList starts with two rows at a time, and measures in between.
const ONE_GO = { initialDrawBatchSize: 20 };

/** A list of any length. Only the rows near the screen exist, and they are reused as it scrolls. */
export function LongList<Item>(props: Props<Item>) {
  const data = useOpeningRows(props.data, props.initialScrollIndex);
  const readingOrder = useReadingOrder({ ...props, data });
  return (
    <FlashList
      maintainVisibleContentPosition={STAY_PUT}
      overrideProps={ONE_GO}
      {...readingOrder}
      {...props}
      data={data}
    />
  );
}
