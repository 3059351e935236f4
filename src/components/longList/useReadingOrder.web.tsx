import type { FlashListProps } from '@shopify/flash-list';
import { useId, useRef, type FocusEvent } from 'react';
import { View, type ViewProps } from 'react-native';

function Cell({ index, ...props }: ViewProps & { index: number }) {
  return <View {...props} {...{ dataSet: { row: index } }} />;
}

const indexOf = (cell: HTMLElement) => Number(cell.dataset.row);
const controlsOf = (cell: HTMLElement) => [...cell.querySelectorAll<HTMLElement>('[tabindex="0"]')];
const precedes = (a: Node, b: Node) => a.compareDocumentPosition(b) & a.DOCUMENT_POSITION_FOLLOWING;

/** Moves only the cells that are out of place, and never `fixed`: a moved cell loses the focus. */
function arrange(cells: HTMLElement[], fixed: number) {
  for (let at = fixed + 1; at < cells.length; at++) {
    if (!precedes(cells[at - 1]!, cells[at]!)) cells[at - 1]!.after(cells[at]!);
  }
  for (let at = fixed - 1; at >= 0; at--) {
    if (!precedes(cells[at]!, cells[at + 1]!)) cells[at + 1]!.before(cells[at]!);
  }
}

/**
 * FlashList reuses a cell for another row wherever it stands in the page, but Tab and screen readers
 * follow the page. This keeps the cells in the rows' order, and the focus off a reused cell.
 */
export function useReadingOrder<Item>({ data, keyExtractor }: FlashListProps<Item>) {
  const id = useId();
  const focused = useRef<{ key: string | undefined; index: number; control: number }>(undefined);

  const keyOf = (cell: HTMLElement) => {
    const item = data?.[indexOf(cell)];
    return item === undefined ? undefined : keyExtractor?.(item, indexOf(cell));
  };

  const onFocus = ({ target }: FocusEvent<HTMLElement>) => {
    const cell = target.closest<HTMLElement>('[data-row]');
    if (!cell) return;
    const control = Math.max(0, controlsOf(cell).indexOf(target));
    focused.current = { key: keyOf(cell), index: indexOf(cell), control };
  };

  const onCommitLayoutEffect = () => {
    const cells = [...document.querySelectorAll<HTMLElement>(`#${CSS.escape(id)} [data-row]`)];
    cells.sort((a, b) => indexOf(a) - indexOf(b));
    const active = document.activeElement as HTMLElement;
    const holder = cells.findIndex((cell) => cell.contains(active));
    arrange(cells, holder >= 0 ? holder : cells.length >> 1);

    const was = focused.current;
    if (!was) return;
    if (holder >= 0 && keyOf(cells[holder]!) === was.key) {
      was.index = indexOf(cells[holder]!);
    } else if (holder >= 0 || active === document.body) {
      // The row has gone, so the one that took its place takes the focus.
      active.blur();
      focused.current = undefined;
      const heir = cells.find((cell) => indexOf(cell) === was.index);
      const controls = heir ? controlsOf(heir) : [];
      (controls[was.control] ?? controls[0])?.focus({ preventScroll: true });
    }
  };

  // React reports no blur for a control that it removes.
  const onBlur = () => void (focused.current = undefined);
  return { id, onFocus, onBlur, onCommitLayoutEffect, CellRendererComponent: Cell };
}
