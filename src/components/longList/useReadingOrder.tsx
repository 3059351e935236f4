import type { FlashListProps } from '@shopify/flash-list';

/** Phones move the focus by where things are on the screen, so they need no help. */
export function useReadingOrder<Item>(_list: FlashListProps<Item>): Partial<FlashListProps<Item>> {
  return {};
}
