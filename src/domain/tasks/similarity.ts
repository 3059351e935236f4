/** From this score up, a line in the same place is an edit of the old one. */
export const EDITED = 0.6;

/** Enough of a text to recognise it by, which bounds the cost of comparing very long lines. */
const SAMPLE_LENGTH = 200;
const LINK = /\[\[[^[\]]*\]\]/g;

/** How much one task text looks like an edit of another, from 0 to 1. */
export function similarity(first: string, second: string): number {
  const [a, b] = [sampleOf(first), sampleOf(second)];
  const [shorter, longer] = a.length <= b.length ? [a, b] : [b, a];
  const shared = sharedPairs(a, b);
  const isEdit =
    longer.startsWith(shorter) ||
    isTypoFix(first, second) ||
    hasEveryWord(longer, shorter) ||
    // Renaming a note rewrites its links, however unlike the two titles are.
    first.replace(LINK, '[[]]') === second.replace(LINK, '[[]]');
  return isEdit ? EDITED + (1 - EDITED) * shared : shared;
}

/** Whether the texts differ in one spot of at most two letters. Another number is another task. */
export function isTypoFix(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 2) return false;
  const [a, b] = [first.toLowerCase(), second.toLowerCase()];
  const shortest = Math.min(a.length, b.length);
  let head = 0;
  let tail = 0;
  while (head < shortest && a[head] === b[head]) head++;
  while (head + tail < shortest && a[a.length - 1 - tail] === b[b.length - 1 - tail]) tail++;
  const changed = [a.slice(head, a.length - tail), b.slice(head, b.length - tail)];
  return changed.every((part) => part.length <= Math.min(2, head + tail) && !/\d/.test(part));
}

function sampleOf(text: string): string {
  return text.slice(0, SAMPLE_LENGTH).toLowerCase();
}

function hasEveryWord(longer: string, shorter: string): boolean {
  const words = new Set(longer.split(' '));
  return shorter.split(' ').every((word) => words.has(word));
}

/** The Dice coefficient over pairs of neighbouring letters. */
function sharedPairs(a: string, b: string): number {
  const unmatched = new Map<string, number>();
  for (const pair of letterPairs(a)) unmatched.set(pair, (unmatched.get(pair) ?? 0) + 1);
  let shared = 0;
  for (const pair of letterPairs(b)) {
    const left = unmatched.get(pair) ?? 0;
    if (left > 0) shared++;
    unmatched.set(pair, left - 1);
  }
  return (2 * shared) / (a.length + b.length + 2);
}

function letterPairs(text: string): string[] {
  const padded = ` ${text} `;
  return Array.from({ length: text.length + 1 }, (_, index) => padded.slice(index, index + 2));
}
