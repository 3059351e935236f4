import { compareText } from '../board/rank';
import type { Day } from '../dates/day';
import type { Task } from './task';

type Datable = Pick<Task, 'done' | 'dueDate' | 'noteId' | 'lineIndex'>;

/** Latest first: in a few rows, what is due today matters more than what is long overdue. */
export function openTasksDueBy<T extends Datable>(tasks: Iterable<T>, day: Day): T[] {
  return [...tasks]
    .filter(({ done, dueDate }) => !done && dueDate !== null && dueDate <= day)
    .sort(
      (a, b) =>
        compareText(b.dueDate!, a.dueDate!) ||
        compareText(a.noteId, b.noteId) ||
        a.lineIndex - b.lineIndex,
    );
}
