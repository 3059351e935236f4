import { counted } from '../counted';
import type { Day } from '../dates/day';
import { dueWords, shortDate } from '../tasks/dueWords';
import { plainText } from '../tasks/inlineMarkdown';
import type { BoardCard } from './boardCard';
import type { DueFilter, DuePreset } from './boardFilter';
import { isOverLimit, type Column, type Position } from './columns';

/** Longer than a card can show; a line may be as long as its note. */
export const SHOWN_TEXT_LENGTH = 800;

export const DUE_PRESETS: Record<DuePreset, string> = {
  overdue: 'Overdue',
  today: 'Due today',
  week: 'Next 7 days',
  none: 'No date',
};

export const countOfCards = (count: number) => counted(count, 'card');

export function countWords(counts: Pick<Column, 'matching' | 'total'>, filtering: boolean): string {
  return filtering ? `${counts.matching} of ${counts.total}` : `${counts.total}`;
}

export function limitWords(column: Pick<Column, 'stage' | 'total'>): string | null {
  const { limit } = column.stage;
  if (limit === null) return null;
  return isOverLimit(column)
    ? `${column.total - limit} over the limit of ${limit}`
    : `Limit ${limit}`;
}

export function dueFilterWords(due: DueFilter, today: Day): string {
  if (typeof due === 'string') return DUE_PRESETS[due];
  const [from, to] = [due.from && shortDate(due.from, today), due.to && shortDate(due.to, today)];
  if (from && to) return `Due ${from} to ${to}`;
  return from ? `Due from ${from}` : `Due by ${to}`;
}

export function cardName(text: string): string {
  return plainText(text.slice(0, SHOWN_TEXT_LENGTH));
}

/** All that a card shows, for a screen reader. */
export function cardWords(card: BoardCard, today: Day): string {
  const { text, done, dueDate } = card.task;
  return [
    cardName(text),
    done && 'ticked',
    dueDate && dueWords(dueDate, today, done),
    card.parentText !== null && `part of ${cardName(card.parentText)}`,
    card.subTasks > 0 && `${card.subTasksDone} of ${card.subTasks} sub-tasks done`,
    `in ${card.noteTitle}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** "Moved to Doing, 2 of 5". */
export function moveWords({ column, index }: Position, count: number): string {
  const moved = count === 1 ? 'Moved' : `Moved ${countOfCards(count)}`;
  return [
    `${moved} to ${column.stage.name}`,
    `${index + 1} of ${column.cards.length}`,
    column.stage.order === 'due' && 'placed by due date',
    isOverLimit(column) && limitWords(column),
  ]
    .filter(Boolean)
    .join(', ');
}
