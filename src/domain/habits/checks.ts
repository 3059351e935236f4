import type { Day } from '../dates/day';

/** Whether one habit has a check on a day. */
export type IsChecked = (day: Day) => boolean;

export function checkKey(habitId: string, day: Day): string {
  return `${habitId}/${day}`;
}
