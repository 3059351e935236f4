import type { Opening } from '../../../domain/board/rowLayout';
import { useDragState } from './dragState';

/** What the drag in progress does to one stage's list. Null when nothing is being dragged. */
export function useOpening(stageId: string): (Opening & { ids: ReadonlySet<string> }) | null {
  const lifted = useDragState((state) => state.lifted);
  const gap = useDragState(({ target }) => (target?.stage.id === stageId ? target.gap : null));
  const homeless = useDragState(({ target }) => (target?.gap ?? null) === null);
  if (!lifted) return null;
  const from = lifted.card.stageId === stageId ? lifted.index : null;
  // With no list under the pointer, the card's own place stays open.
  return { from, gap: homeless ? from : gap, height: lifted.frame.height, ids: lifted.ids };
}
