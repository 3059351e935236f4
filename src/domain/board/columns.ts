import { dateOf, shiftDay, type Day } from '../dates/day';
import type { Task } from '../tasks/task';
import type { BoardCard } from './boardCard';
import { isFiltering, matcherOf, type BoardFilter } from './boardFilter';
import type { Stage } from './stageSchema';

const TUCK_AFTER_DAYS = 14;

export interface Column {
  stage: Stage;
  /** The cards to draw, in order. */
  cards: readonly BoardCard[];
  /** The stage's cards, whatever the filter. */
  total: number;
  /** Those that pass the filter, tucked away or not. */
  matching: number;
  /** Those that pass the filter and were ticked long ago. */
  older: number;
  showsOlder: boolean;
}

export interface ColumnView {
  filter: BoardFilter;
  today: Day;
  showsOlder: boolean;
}

export function columnOf(stage: Stage, all: readonly BoardCard[], view: ColumnView): Column {
  const { filter, today, showsOlder } = view;
  const matches = isFiltering(filter) ? matcherOf(filter, today) : null;
  const cutOff = dateOf(shiftDay(today, -TUCK_AFTER_DAYS)).getTime();
  const isOld = (task: Task) => task.done && (task.card.completedAt ?? cutOff) < cutOff;

  const cards: BoardCard[] = [];
  let [total, matching, older] = [0, 0, 0];
  for (const card of all) {
    if (card.display !== 'card') continue;
    total += 1;
    if (matches && !matches(card)) continue;
    matching += 1;
    const old = isOld(card.task) && card.inside.every(isOld);
    if (old) older += 1;
    if (!old || showsOlder) cards.push(card);
  }
  return { stage, cards, total, matching, older, showsOlder };
}

export function isOverLimit({ stage, total }: Pick<Column, 'stage' | 'total'>): boolean {
  return stage.limit !== null && total > stage.limit;
}

export interface Position {
  column: Column;
  columnIndex: number;
  card: BoardCard;
  index: number;
}

/** Where a task's card is drawn, if it is. */
export function positionOf(columns: readonly Column[], taskId: string | null): Position | null {
  if (taskId === null) return null;
  for (const [columnIndex, column] of columns.entries()) {
    const index = column.cards.findIndex((card) => card.task.id === taskId);
    if (index >= 0) return { column, columnIndex, card: column.cards[index]!, index };
  }
  return null;
}

/** The drawn cards among `ids`, from left to right and top to bottom. */
export function cardsAmong(columns: readonly Column[], ids: ReadonlySet<string>): BoardCard[] {
  const found: BoardCard[] = [];
  for (const { cards } of columns) {
    for (let at = 0; at < cards.length && found.length < ids.size; at++) {
      if (ids.has(cards[at]!.task.id)) found.push(cards[at]!);
    }
  }
  return found;
}
