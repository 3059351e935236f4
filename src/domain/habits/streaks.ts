import type { Day } from '../dates/day';
import { dayNumber, type Checks } from './checks';
import type { Scheduled } from './schedule';

/** Runs of scheduled days with a check, newest first. An unchecked today ends none of them yet. */
function* runs({ schedules, createdAt }: Scheduled, checks: Checks, today: Day): Generator<number> {
  const last = dayNumber(today);
  const first = Math.max(0, dayNumber(createdAt));
  let day = last;
  let run = 0;
  for (let index = schedules.length - 1; index >= 0; index--) {
    const { from, weekdays } = schedules[index]!;
    // The first schedule also covers the days before it.
    const start = index > 0 ? dayNumber(from) : 0;
    const due = weekdays.reduce((bits, weekday) => bits | (1 << (weekday - 1)), 0);
    const perWeek = new Set(weekdays).size;
    for (; day >= start; day--) {
      const met = (checks[Math.floor(day / 7)] ?? 0) & due;
      const bit = 1 << (day % 7);
      if (day % 7 === 6 && met === due && day - 6 >= start) {
        // A whole week without a miss is one step.
        run += perWeek;
        day -= 6;
      } else if (met & bit) {
        run++;
      } else if (due & bit && day !== last) {
        yield run;
        if (day < first) return;
        run = 0;
      }
    }
  }
  yield run;
}

export function currentStreak(habit: Scheduled, checks: Checks, today: Day): number {
  return runs(habit, checks, today).next().value;
}

export function longestStreak(habit: Scheduled, checks: Checks, today: Day): number {
  return Math.max(...runs(habit, checks, today));
}
