import { DAY_MS, type Day } from '../dates/day';

/** One habit's checks: a byte for each week since 1970, with a bit for each day, Monday lowest. */
export type Checks = Readonly<Uint8Array>;

const FIRST_MONDAY = Date.UTC(1970, 0, 5);

export const NO_CHECKS: Checks = new Uint8Array();

export function checkKey(habitId: string, day: Day): string {
  return `${habitId}/${day}`;
}

/** Days since the first Monday of 1970. A date alone parses as UTC, so no zone comes into it. */
export function dayNumber(day: Day): number {
  return (Date.parse(day) - FIRST_MONDAY) / DAY_MS;
}

export function isChecked(checks: Checks, day: Day): boolean {
  const number = dayNumber(day);
  return ((checks[Math.floor(number / 7)] ?? 0) & (1 << (number % 7))) !== 0;
}
