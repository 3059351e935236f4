import { useLayoutEffect, useRef } from 'react';
import type { BoardCard } from '../../../domain/board/boardCard';
import { topOf, type Offsets } from '../../../domain/board/rowLayout';
import { useReveal } from '../reveal';
import type { Scroller } from './Scroller';
import { END_SPACE } from './useCardWindow';

/** The rows around a far card have guessed heights until they are drawn, which takes a few frames. */
const SETTLE_MS = 300;

/** Scrolls to the card that `revealCard` asked for. Call the result whenever a row is measured. */
export function useScrollToCard(cards: readonly BoardCard[], offsets: Offsets, scroller: Scroller) {
  const wanted = useReveal((state) => state.scrollTo);
  const settling = useRef({ taskId: '', until: 0 });

  function settle() {
    const { taskId, until } = settling.current;
    const index = Date.now() > until ? -1 : cards.findIndex((card) => card.task.id === taskId);
    if (index < 0) return;
    const clearance = index === cards.length - 1 ? END_SPACE : 0;
    scroller.show(topOf(offsets, index), topOf(offsets, index + 1) + clearance);
  }

  useLayoutEffect(() => {
    if (wanted === null || !cards.some((card) => card.task.id === wanted)) return;
    settling.current = { taskId: wanted, until: Date.now() + SETTLE_MS };
    useReveal.setState({ scrollTo: null });
    settle();
  });

  return settle;
}
