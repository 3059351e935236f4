import { shiftDay, weekdayOf, type Day } from '../dates/day';
import type { IsChecked } from './checks';
import { weekdaysOn, type Scheduled } from './schedule';

/** The day before each day that a streak has walked over. Every habit walks the same days. */
const daysBefore = new Map<Day, Day>();

function dayBefore(day: Day): Day {
  let before = daysBefore.get(day);
  if (before === undefined) {
    // Only the first of a month needs the calendar, which is a hundred times slower.
    const date = Number(day.slice(8)) - 1;
    before = date > 0 ? day.slice(0, 8) + String(date).padStart(2, '0') : shiftDay(day, -1);
    daysBefore.set(day, before);
  }
  return before;
}

/** Visits the scheduled days from today backwards, for as long as `visit` returns true. */
function walkBack(habit: Scheduled, today: Day, visit: (day: Day) => boolean): void {
  let weekday = weekdayOf(today);
  for (let day = today; ; day = dayBefore(day), weekday = weekday - 1 || 7) {
    if (weekdaysOn(habit, day).includes(weekday) && !visit(day)) return;
  }
}

/** Scheduled days in a row with a check. An unchecked today does not break it yet. */
export function currentStreak(habit: Scheduled, isChecked: IsChecked, today: Day): number {
  let streak = 0;
  walkBack(habit, today, (day) => {
    if (!isChecked(day)) return day === today;
    streak++;
    return true;
  });
  return streak;
}

export function longestStreak(habit: Scheduled, isChecked: IsChecked, today: Day): number {
  let run = 0;
  let longest = 0;
  walkBack(habit, today, (day) => {
    run = isChecked(day) ? run + 1 : 0;
    longest = Math.max(longest, run);
    return run > 0 || day >= habit.createdAt;
  });
  return longest;
}

export function describeStreak(days: number): string {
  return days === 1 ? '1 day' : `${days} days`;
}
