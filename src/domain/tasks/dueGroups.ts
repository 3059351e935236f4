import { shiftDay, type Day } from '../dates/day';
import type { Task } from './task';

export const DUE_GROUPS = [
  'Overdue',
  'Today',
  'Tomorrow',
  'This week',
  'Later',
  'No date',
  'Done',
] as const;

export type DueGroup = (typeof DUE_GROUPS)[number];

/** Sorts tasks into the list's sections, keeping their order. "This week" follows tomorrow. */
export function groupByDue<T extends Pick<Task, 'done' | 'dueDate'>>(
  tasks: Iterable<T>,
  today: Day,
): Record<DueGroup, T[]> {
  const tomorrow = shiftDay(today, 1);
  const weekEnd = shiftDay(tomorrow, 7);
  const groupOf = ({ done, dueDate }: T): DueGroup => {
    if (done) return 'Done';
    if (dueDate === null) return 'No date';
    if (dueDate <= today) return dueDate === today ? 'Today' : 'Overdue';
    if (dueDate === tomorrow) return 'Tomorrow';
    return dueDate <= weekEnd ? 'This week' : 'Later';
  };
  const groups = Object.fromEntries(DUE_GROUPS.map((name) => [name, [] as T[]]));
  for (const task of tasks) groups[groupOf(task)]!.push(task);
  return groups as Record<DueGroup, T[]>;
}
