import { shiftDay, type Day } from '../dates/day';
import { fold } from '../search/fold';
import type { Task } from '../tasks/task';
import type { BoardCard } from './boardCard';

/** The named ranges move with the calendar; an open end of a fixed range is null. */
export type DueFilter = DuePreset | { from: Day | null; to: Day | null };
export type DuePreset = 'overdue' | 'today' | 'week' | 'none';

export interface BoardFilter {
  text: string;
  noteId: string | null;
  due: DueFilter | null;
}

export const NO_FILTER: BoardFilter = { text: '', noteId: null, due: null };

export function isFiltering({ text, noteId, due }: BoardFilter): boolean {
  return text.trim() !== '' || noteId !== null || due !== null;
}

/** The range between two days given in either order; null if both ends are open. */
export function dueRange(from: Day | null, to: Day | null): DueFilter | null {
  if (from === null && to === null) return null;
  return from !== null && to !== null && to < from ? { from: to, to: from } : { from, to };
}

function dueTest(due: DueFilter, today: Day): (task: Task) => boolean {
  switch (due) {
    case 'none':
      return (task) => task.dueDate === null;
    case 'overdue':
      return (task) => !task.done && task.dueDate !== null && task.dueDate < today;
    case 'today':
      return (task) => task.dueDate === today;
    case 'week':
      return dueTest({ from: today, to: shiftDay(today, 7) }, today);
    default:
      return ({ dueDate }) =>
        dueDate !== null && dueDate >= (due.from ?? dueDate) && dueDate <= (due.to ?? dueDate);
  }
}

/** Every word must appear, ignoring case and accents. A card also answers for the tasks folded into it. */
export function matcherOf(filter: BoardFilter, today: Day): (card: BoardCard) => boolean {
  const words = fold(filter.text).split(/\s+/).filter(Boolean);
  const isDue = filter.due === null ? null : dueTest(filter.due, today);
  return (card) => {
    if (filter.noteId !== null && card.task.noteId !== filter.noteId) return false;
    if (isDue && !isDue(card.task) && !card.inside.some(isDue)) return false;
    for (const word of words) if (!card.searchText.includes(word)) return false;
    return true;
  };
}
