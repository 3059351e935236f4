import { positionOf, type Column } from './columns';

/** The cards from `fromId` to `toId` when they share a column, and otherwise just those two. */
export function idsInRange(columns: readonly Column[], fromId: string | null, toId: string) {
  const [from, to] = [positionOf(columns, fromId), positionOf(columns, toId)];
  if (!from || !to) return [toId];
  if (from.column !== to.column) return [from.card.task.id, toId];
  return to.column.cards
    .slice(Math.min(from.index, to.index), Math.max(from.index, to.index) + 1)
    .map((card) => card.task.id);
}
