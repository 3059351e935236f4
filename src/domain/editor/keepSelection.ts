import { diffChars } from 'diff/lib/diff/character.js';
import type { Span } from '../tasks/inlineCode';
import { changeBetween, type Field } from './textEdit';

/** Past this many differing characters the text counts as replaced, not edited. */
const MAX_EDIT_LENGTH = 1000;

/** Where a selection belongs after its field's text was changed from outside. */
export function keepSelection({ text, selection }: Field, next: string): Span {
  const { start, end, insert } = changeBetween(text, next);

  const follow = (offset: number) => {
    if (offset <= start) return offset;
    if (offset >= end) return offset + next.length - text.length;
    return start + followInside(text.slice(start, end), insert, offset - start);
  };
  const first = follow(selection.start);
  return { start: first, end: selection.end === selection.start ? first : follow(selection.end) };
}

/** For changes on both sides of the caret, as when a rename rewrites several links. */
function followInside(before: string, after: string, offset: number): number {
  let read = 0;
  let written = 0;
  for (const part of diffChars(before, after, { maxEditLength: MAX_EDIT_LENGTH }) ?? []) {
    const { length } = part.value;
    if (!part.added && read + length >= offset) return written + (part.removed ? 0 : offset - read);
    if (!part.added) read += length;
    if (!part.removed) written += length;
  }
  return Math.min(offset, after.length);
}
