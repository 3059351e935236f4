import type { BoardCard } from './boardCard';
import type { Column, Position } from './columns';
import { spotAt, type Landing } from './landing';

export type Direction = 'up' | 'down' | 'left' | 'right';

const isReachable = (column: Column) => !column.stage.collapsed && column.cards.length > 0;

/** The card that an arrow key goes to. With no card to start from, that is the board's first. */
export function cardToward(
  columns: readonly Column[],
  from: Position | null,
  direction: Direction,
): BoardCard | undefined {
  if (!from) return columns.find(isReachable)?.cards[0];
  if (direction === 'up') return from.column.cards[from.index - 1];
  if (direction === 'down') return from.column.cards[from.index + 1];
  const next =
    direction === 'left'
      ? columns.slice(0, from.columnIndex).findLast(isReachable)
      : columns.slice(from.columnIndex + 1).find(isReachable);
  return next?.cards[Math.min(from.index, next.cards.length - 1)];
}

/** The card that takes over from the one at `from` when the `leaving` cards go. */
export function cardLeftNear({ column, index }: Position, leaving: ReadonlySet<string>) {
  const stays = (card: BoardCard) => !leaving.has(card.task.id);
  return column.cards.slice(index).find(stays) ?? column.cards.slice(0, index).findLast(stays);
}

/** Where one step takes the `moving` cards, led by the one at `from`. Null at the board's edge. */
export function landingToward(
  columns: readonly Column[],
  from: Position,
  moving: ReadonlySet<string>,
  direction: Direction,
): Landing | null {
  if (direction === 'left' || direction === 'right') {
    const next = columns[from.columnIndex + (direction === 'left' ? -1 : 1)];
    return next ? { stageId: next.stage.id, spot: spotAt(next.cards, from.index, moving) } : null;
  }
  const { cards, stage } = from.column;
  const stays = (card: BoardCard) => !moving.has(card.task.id);
  const passed =
    direction === 'up'
      ? cards.slice(0, from.index).findLast(stays)
      : cards.slice(from.index).find(stays);
  const side = direction === 'up' ? 'before' : 'after';
  return passed ? { stageId: stage.id, spot: { side, taskId: passed.task.id } } : null;
}
