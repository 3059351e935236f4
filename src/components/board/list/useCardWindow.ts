import { useLayoutEffect, useMemo, useSyncExternalStore } from 'react';
import { Dimensions, Platform } from 'react-native';
import type { BoardCard } from '../../../domain/board/boardCard';
import { offsetsAfter, resizeRow, rowsBetween, topOf } from '../../../domain/board/rowLayout';
import type { Offsets, Opening } from '../../../domain/board/rowLayout';
import type { Scroller } from './Scroller';

/** A card of one line and the space under it. */
const USUAL_HEIGHT = 78;
/** A phone's list learns of a scroll some frames late, so it draws further ahead. */
const OVERSCAN = Platform.OS === 'web' ? 240 : 600;
/** One pass of layout and paint for this many rows is far less work than a pass for each. */
const BATCH = 10;
/** Under the last card, so that it can scroll clear of the snackbar. */
export const END_SPACE = 72;

/** The height of each row when it was last drawn, by task id. */
const heights = new Map<string, number>();

const lastDrawn = new WeakMap<Scroller, { rows: readonly BoardCard[]; offsets: Offsets }>();

function offsetsIn(scroller: Scroller, rows: readonly BoardCard[]): Offsets {
  const earlier = lastDrawn.get(scroller) ?? { rows: [], offsets: new Float64Array(1) };
  const offsets = offsetsAfter(earlier, rows, (card) => heights.get(card.task.id) ?? USUAL_HEIGHT);
  lastDrawn.set(scroller, { rows, offsets });
  return offsets;
}

function rangeOf(offsets: Offsets, scroller: Scroller, opening: Opening | null): string {
  const viewport = scroller.viewport || Dimensions.get('window').height;
  const top = Math.min(scroller.position, topOf(offsets, Infinity) + END_SPACE - viewport);
  // The rows under a lifted card close up, which brings more into view.
  const bottom =
    Math.max(0, top) + viewport + (opening && opening.from !== null ? opening.height : 0);
  // A list at rest at its top draws no more than shows, which is what a filter key waits for.
  if (top <= 0) return `0 ${rowsBetween(offsets, 0, bottom).end}`;

  const needed = rowsBetween(offsets, top - OVERSCAN, bottom + OVERSCAN);
  const end = Math.min(offsets.length - 1, Math.ceil(needed.end / BATCH) * BATCH);
  // A steady number of rows, so that some leave in the same frame as others come.
  const steady = Math.ceil((viewport + 2 * OVERSCAN) / USUAL_HEIGHT) + BATCH;
  return `${Math.max(0, Math.min(needed.start, end - steady))} ${end}`;
}

/**
 * Which cards of a column to draw. They are laid out in the normal flow between two spacers, so they
 * paint in the right place at once; measuring them afterwards only refines the offsets.
 */
export function useCardWindow(
  cards: readonly BoardCard[],
  scroller: Scroller,
  opening: Opening | null,
) {
  const offsets = useMemo(() => offsetsIn(scroller, cards), [scroller, cards]);
  useLayoutEffect(
    () => scroller.setContent(topOf(offsets, Infinity) + END_SPACE),
    [offsets, scroller],
  );
  const range = useSyncExternalStore(scroller.subscribe, () => rangeOf(offsets, scroller, opening));
  const [start = 0, end = 0] = range.split(' ').map(Number);

  function measure(taskId: string, index: number, height: number) {
    if (height === 0) return;
    heights.set(taskId, height);
    const growth = resizeRow(offsets, index, height);
    if (growth === 0) return;
    scroller.setContent(topOf(offsets, Infinity) + END_SPACE);
    // A row above the view pushed the rest down. On a phone, correcting that would stop a fling.
    const above = topOf(offsets, index + 1) - growth <= scroller.position;
    if (above && Platform.OS === 'web') scroller.scrollTo(scroller.position + growth);
    // Otherwise nothing has moved, so the paint need not wait for the rows to be counted again.
    else setTimeout(() => scroller.refresh());
  }

  return { offsets, start, end, measure };
}
