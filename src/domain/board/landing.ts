import type { BoardCard } from './boardCard';
import { byRank, mergeCards, orderOf, withoutCards } from './cardOrder';
import type { Column } from './columns';
import type { Stage } from './stageSchema';

/** A place in a column: one of its ends, or beside a card that the user can see. */
export type Spot = 'top' | 'bottom' | { side: 'after' | 'before'; taskId: string };

export interface Landing {
  stageId: string;
  spot: Spot;
}

/** The spot above `cards[index]`, named by the nearest card that stays where it is. */
export function spotAt(
  cards: readonly BoardCard[],
  index: number,
  moving: ReadonlySet<string>,
): Spot {
  const stays = (card: BoardCard) => !moving.has(card.task.id);
  const above = cards.slice(0, index).findLast(stays);
  if (above) return { side: 'after', taskId: above.task.id };
  const below = cards.find(stays);
  return below ? { side: 'before', taskId: below.task.id } : 'top';
}

function indexOfSpot(cards: readonly BoardCard[], spot: Spot): number {
  if (spot === 'top') return 0;
  if (spot === 'bottom') return cards.length;
  const anchor = cards.findIndex((card) => card.task.id === spot.taskId);
  // The card that named the spot left the column while the move was on its way.
  if (anchor < 0) return spot.side === 'before' ? 0 : cards.length;
  return spot.side === 'after' ? anchor + 1 : anchor;
}

/**
 * The tasks on either side of a spot in the stage's whole manual order, filtered and hidden cards
 * included. A column sorted by date has no say in that order, so arrivals go to its end.
 */
export function neighboursAt(
  all: readonly BoardCard[],
  order: Stage['order'],
  spot: Spot,
  moving: ReadonlySet<string>,
): { after: string | null; before: string | null } {
  const stays = (card: BoardCard) => !moving.has(card.task.id);
  if (order === 'due') {
    const staying = all.filter(stays);
    const last = staying.reduce((a, b) => (a && byRank(a, b) > 0 ? a : b), staying[0]);
    return { after: last?.task.id ?? null, before: null };
  }
  const nearest = (from: number, step: number) => {
    let at = from;
    while (all[at] && !stays(all[at]!)) at += step;
    return all[at]?.task.id ?? null;
  };
  const index = indexOfSpot(all, spot);
  return { after: nearest(index - 1, -1), before: nearest(index, 1) };
}

/** Sorts after every rank, as the rank of a card that arrives at the end will. */
const LAST_RANK = '~';

/** A card as it will sort once it is in a column that is ordered by date. */
export function arrivalByDate(card: BoardCard, stageId: string): BoardCard {
  return card.stageId === stageId ? card : { ...card, stageId, rank: LAST_RANK };
}

/** The columns as they will be once the move is saved, so that it can be drawn at once. */
export function columnsAfterMove(
  columns: readonly Column[],
  cards: readonly BoardCard[],
  { stageId, spot }: Landing,
): Column[] {
  const sources = new Set(cards.map((card) => card.stageId));
  return columns.map((column) => {
    const { stage } = column;
    if (stage.id !== stageId && !sources.has(stage.id)) return column;
    let next = withoutCards(column.cards, cards);
    if (stage.id === stageId && stage.order === 'due') {
      const arrivals = cards.map((card) => arrivalByDate(card, stageId));
      next = mergeCards(next, arrivals, orderOf(stage));
    } else if (stage.id === stageId) {
      const index = indexOfSpot(next, spot);
      const arrivals = cards.map((card) => ({ ...card, stageId }));
      next = next.slice(0, index).concat(arrivals, next.slice(index));
    }
    const gained = next.length - column.cards.length;
    return {
      ...column,
      cards: next,
      total: column.total + gained,
      matching: column.matching + gained,
    };
  });
}

export function isSameOrder(a: readonly Column[], b: readonly Column[]): boolean {
  return a.every(({ cards }, at) => {
    const other = b[at]?.cards;
    return (
      cards === other ||
      (cards.length === other?.length &&
        cards.every((card, index) => card.task.id === other[index]?.task.id))
    );
  });
}
