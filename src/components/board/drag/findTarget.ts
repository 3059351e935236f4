import { orderOf, sortedIndex } from '../../../domain/board/cardOrder';
import { arrivalByDate } from '../../../domain/board/landing';
import { gapAt } from '../../../domain/board/rowLayout';
import type { Point } from '../../../domain/geometry';
import { useBoardStore } from '../../../store/boardStore';
import { frameOf } from '../frame';
import { columnScroller } from '../list/scrollers';
import type { DropTarget, Lifted } from './dragState';
import { holds, stageAt, zones } from './dropZones';

function stageWithId(stageId: string | null) {
  return useBoardStore.getState().columns.find(({ stage }) => stage.id === stageId)?.stage;
}

/** What a drop at `pointer` would do, given where the gap is now. */
export function findTarget(
  pointer: Point,
  lifted: Lifted,
  now: DropTarget | null,
): DropTarget | null {
  if (holds(frameOf(zones.areas.get('strip')), pointer)) {
    const stage = stageWithId(stageAt(zones.chips, pointer.x));
    return stage ? { stage, gap: null } : null;
  }
  if (!holds(frameOf(zones.areas.get('lanes')), pointer)) return null;
  const stage = stageWithId(stageAt(zones.columns, pointer.x));
  if (!stage) return null;

  const list = zones.lists.get(stage.id);
  const frame = frameOf(list?.view.current);
  if (!list || !frame) return { stage, gap: null };
  if (stage.order === 'due') {
    const arrival = arrivalByDate(lifted.card, stage.id);
    return { stage, gap: sortedIndex(list.cards, arrival, orderOf(stage)) };
  }
  const y = Math.max(0, Math.min(pointer.y - frame.y, frame.height));
  const gap = gapAt(list.offsets, y + columnScroller(stage.id).position, {
    from: lifted.card.stageId === stage.id ? lifted.index : null,
    gap: now?.stage.id === stage.id ? now.gap : null,
    height: lifted.frame.height,
  });
  return { stage, gap };
}
