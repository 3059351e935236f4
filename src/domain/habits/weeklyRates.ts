import { shiftDay, weekdayOf, type Day } from '../dates/day';
import { isChecked, type Checks } from './checks';
import { EVERY_DAY, isScheduled, type Scheduled } from './schedule';

export const CHART_WEEKS = 12;

export interface WeekRate {
  monday: Day;
  checked: number;
  scheduled: number;
  /** From 0 to 1; null for a week with nothing scheduled, such as one before the habit began. */
  rate: number | null;
}

/** The last ISO weeks, oldest first. The current one counts its days so far. */
export function weeklyRates(habit: Scheduled, checks: Checks, today: Day): WeekRate[] {
  const thisMonday = shiftDay(today, 1 - weekdayOf(today));
  return Array.from({ length: CHART_WEEKS }, (_, index) => {
    const monday = shiftDay(thisMonday, (index + 1 - CHART_WEEKS) * 7);
    const days = EVERY_DAY.flatMap((weekday) => {
      const day = shiftDay(monday, weekday - 1);
      const counts = day >= habit.createdAt && day <= today;
      return counts && isScheduled(habit, day) ? [day] : [];
    });
    const checked = days.filter((day) => isChecked(checks, day)).length;
    const scheduled = days.length;
    return { monday, checked, scheduled, rate: scheduled ? checked / scheduled : null };
  });
}
