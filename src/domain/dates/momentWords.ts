import { shortDate } from '../tasks/dueWords';
import { dayOf, shiftDay, type Day } from './day';

const clock = (instant: number, second?: '2-digit') =>
  new Date(instant).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit', second });

function dayWords(day: Day, today: Day): string {
  if (day === today) return 'Today';
  return day === shiftDay(today, -1) ? 'Yesterday' : shortDate(day, today);
}

/** The time for something today, otherwise the day. */
export function shortMoment(instant: number, today: Day): string {
  return dayOf(instant) === today ? clock(instant) : dayWords(dayOf(instant), today);
}

export function fullMoment(instant: number, today: Day): string {
  return `${dayWords(dayOf(instant), today)}, ${clock(instant, '2-digit')}`;
}
