import { daysBetween, WEEKDAY_NAMES, weekdayOf, type Day } from '../dates/day';
import type { HabitFields } from './habitSchema';

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

/** How many days before today a check can still be changed. */
export const CHECK_WINDOW_DAYS = 7;

export type Scheduled = Pick<HabitFields, 'schedules' | 'createdAt'>;

/** The weekdays in force on a day. The first schedule also covers the days before it. */
export function weekdaysOn({ schedules }: Scheduled, day: Day): readonly number[] {
  let index = schedules.length - 1;
  while (index > 0 && schedules[index]!.from > day) index--;
  return schedules[index]!.weekdays;
}

export function isScheduled(habit: Scheduled, day: Day): boolean {
  return weekdaysOn(habit, day).includes(weekdayOf(day));
}

/** The schedules after a change made today. Earlier days keep the weekdays that they had. */
export function reschedule(habit: Scheduled, weekdays: number[], today: Day) {
  const past = habit.schedules.filter(({ from }) => from < today);
  const unchanged = past.at(-1)?.weekdays.join() === weekdays.join();
  return unchanged ? past : [...past, { from: today, weekdays }];
}

/** The habit as if it had begun on an earlier day. */
export function startedOn<T extends Scheduled>(habit: T, day: Day): T {
  const schedules = habit.schedules.map((each, index) => (index ? each : { ...each, from: day }));
  return { ...habit, createdAt: day, schedules };
}

export function canChangeCheck(day: Day, today: Day): boolean {
  const age = daysBetween(day, today);
  return age >= 0 && age <= CHECK_WINDOW_DAYS;
}

export function describeWeekdays(weekdays: readonly number[]): string {
  const names = WEEKDAY_NAMES.filter((_, index) => weekdays.includes(index + 1));
  if (names.length === 7) return 'Every day';
  if (names.length === 5 && Math.max(...weekdays) === 5) return 'Weekdays';
  return names.map((name) => name.slice(0, 3)).join(', ');
}
