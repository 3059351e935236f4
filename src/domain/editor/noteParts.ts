import type { Span } from '../tasks/inlineCode';
import { endOfLine } from '../tasks/lines';
import { isPairStart } from './textEdit';

// A text field lays out all of its text on each key. One endless line is the slowest for its size.
const WHOLE = { length: 300_000, lines: 12_000, lineLength: 50_000 };
const PART = { length: 100_000, lines: 4000, lineLength: 25_000 };

/** The stretches in which a note is edited: one, unless it is very long. They end with lines. */
export function partsOf(text: string): Span[] {
  if (fitsWhole(text)) return [{ start: 0, end: text.length }];
  const parts: Span[] = [];
  for (let start = 0; start < text.length;) {
    const end = endOfPart(text, start);
    parts.push({ start, end });
    start = text[end] === '\n' ? end + 1 : end;
  }
  return parts;
}

export function fitsWhole(text: string): boolean {
  if (text.length > WHOLE.length) return false;
  for (let start = 0, lines = 1; start < text.length; lines++) {
    const end = endOfLine(text, start);
    if (lines > WHOLE.lines || end - start > WHOLE.lineLength) return false;
    start = end + 1;
  }
  return true;
}

function endOfPart(text: string, start: number): number {
  const window = text.slice(start, start + PART.length + PART.lineLength);
  let end = -1;
  for (let lines = 0; lines < PART.lines && end < PART.length; lines++) {
    const cut = end + 1 + PART.lineLength;
    end = window.indexOf('\n', end + 1);
    if (end < 0 || end > cut) {
      return Math.min(text.length, start + cut + Number(isPairStart(window, cut - 1)));
    }
  }
  // A last line break would leave a part with nothing in it.
  return start + end + Number(start + end + 1 === text.length);
}

export function partIndexAt(parts: readonly Span[], offset: number): number {
  return Math.max(
    0,
    parts.findLastIndex((part) => part.start <= offset),
  );
}

export function partAt(text: string, offset: number): Span {
  const parts = partsOf(text);
  return parts[partIndexAt(parts, offset)]!;
}
