import { generateKeyBetween, generateNKeysBetween } from 'fractional-indexing';

/** A fractional index: ranks compare as strings, and there is always room between two. */
export type Rank = string;

export function rankBetween(before: Rank | null, after: Rank | null): Rank {
  return generateKeyBetween(before, after);
}

export function ranksBetween(before: Rank | null, after: Rank | null, count: number): Rank[] {
  return generateNKeysBetween(before, after, count);
}

export function isRank(text: string): boolean {
  if (!/^[A-Za-z][0-9A-Za-z]+$/.test(text)) return false;
  try {
    // The library has no validator, but it throws on a key that it could not have made.
    generateKeyBetween(text, null);
    return true;
  } catch {
    return false;
  }
}

export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}
