import { create } from 'zustand';
import type { BoardCard } from '../../../domain/board/boardCard';
import type { Stage } from '../../../domain/board/stageSchema';
import type { Frame } from '../frame';

export interface Lifted {
  /** The card under the pointer, and its row in its column. */
  card: BoardCard;
  index: number;
  /** Everything that moves with it, itself included. */
  ids: ReadonlySet<string>;
  /** Its row when it was picked up, relative to the board. */
  frame: Frame;
}

export interface DropTarget {
  stage: Stage;
  /** The row that the cards land above; null on a chip or a collapsed column. */
  gap: number | null;
}

interface DragState {
  lifted: Lifted | null;
  /** Null while a drop would cancel. */
  target: DropTarget | null;
}

export const useDragState = create<DragState>(() => ({ lifted: null, target: null }));
