import { dayNumber, type Checks } from './checks';

/** Up to the year 2283. */
const WEEKS = 2 ** 14;
const DAY_LENGTH = 'YYYY-MM-DD'.length;
const ZERO = '0'.charCodeAt(0);

/** The check records by key. Each change also updates its habit's `Checks`, so none walks them all. */
export class CheckRecords extends Map<string, true | null> {
  readonly #byHabit = new Map<string, Uint8Array>();
  // Keys load in runs of one habit and month, so only the last two digits of most are read.
  #month: { prefix: string; weeks: Uint8Array; dayZero: number } | undefined;

  override set(key: string, value: true | null): this {
    this.#mark(key, value === true);
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    this.#mark(key, false);
    return super.delete(key);
  }

  /** Each habit's checks. The arrays are new views of the same bytes, so that screens see a change. */
  byHabit(): Map<string, Checks> {
    return new Map([...this.#byHabit].map(([habitId, weeks]) => [habitId, weeks.subarray()]));
  }

  #mark(key: string, checked: boolean): void {
    const prefix = key.slice(0, -2);
    if (this.#month?.prefix !== prefix) {
      const habitId = key.slice(0, -DAY_LENGTH - 1);
      const weeks = this.#byHabit.get(habitId) ?? new Uint8Array(WEEKS);
      this.#byHabit.set(habitId, weeks);
      this.#month = { prefix, weeks, dayZero: dayNumber(`${prefix.slice(2 - DAY_LENGTH)}01`) - 1 };
    }
    const { weeks, dayZero } = this.#month;
    const tens = key.charCodeAt(prefix.length) - ZERO;
    const number = dayZero + tens * 10 + key.charCodeAt(prefix.length + 1) - ZERO;
    if (checked) weeks[Math.floor(number / 7)]! |= 1 << (number % 7);
    else weeks[Math.floor(number / 7)]! &= ~(1 << (number % 7));
  }
}
