import type { Span } from '../tasks/inlineCode';
import { isPairStart } from './textEdit';

// A text field lays out all of its text on each key, which drags in a very long note.
const LONGEST_WHOLE = 300_000;
const PART_LENGTH = 100_000;
const LONGEST_RUN_ON = 10_000;

/** The stretches in which a note is edited: one, unless it is very long. They end with lines. */
export function partsOf(text: string): Span[] {
  if (text.length <= LONGEST_WHOLE) return [{ start: 0, end: text.length }];
  const parts: Span[] = [];
  let start = 0;
  while (text.length - start > PART_LENGTH + LONGEST_RUN_ON) {
    const cut = start + PART_LENGTH;
    const runOn = text.slice(cut, cut + LONGEST_RUN_ON).indexOf('\n');
    const end = runOn < 0 ? cut + Number(isPairStart(text, cut - 1)) : cut + runOn;
    parts.push({ start, end });
    start = runOn < 0 ? end : end + 1;
  }
  return [...parts, { start, end: text.length }];
}

export function partIndexAt(parts: readonly Span[], offset: number): number {
  return Math.max(
    0,
    parts.findLastIndex((part) => part.start <= offset),
  );
}
