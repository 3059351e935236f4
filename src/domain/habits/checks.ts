import { DAY_MS, type Day } from '../dates/day';

/** One habit's checks: a byte for each week since 1970, with a bit for each day, Monday lowest. */
export type Checks = Readonly<Uint8Array>;

/** Up to the year 2283. */
const WEEKS = 2 ** 14;
const FIRST_MONDAY = Date.UTC(1970, 0, 5);
const DAY_LENGTH = 'YYYY-MM-DD'.length;
const ZERO = '0'.charCodeAt(0);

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

/** Each habit's checks, from the check records. */
export function checksByHabit(records: ReadonlyMap<string, true | null>): Map<string, Checks> {
  const byHabit = new Map<string, Uint8Array>();
  // Keys come in runs of one habit and month, so only the last two digits of most are read.
  let month = '\0';
  let weeks: Uint8Array;
  let dayZero = 0;
  records.forEach((checked, key) => {
    if (!checked) return;
    const end = key.length;
    const date = (key.charCodeAt(end - 2) - ZERO) * 10 + key.charCodeAt(end - 1) - ZERO;
    // Measured at half the cost of startsWith.
    if (key.indexOf(month) !== 0) {
      month = key.slice(0, -2);
      const habitId = key.slice(0, -DAY_LENGTH - 1);
      weeks = byHabit.get(habitId) ?? new Uint8Array(WEEKS);
      byHabit.set(habitId, weeks);
      dayZero = dayNumber(`${month.slice(2 - DAY_LENGTH)}01`) - 1;
    }
    const number = dayZero + date;
    weeks[Math.floor(number / 7)]! |= 1 << (number % 7);
  });
  return byHabit;
}
