import { diffArrays } from 'diff/lib/diff/array.js';
import { splitLines } from '../tasks/lines';

/** Past this many changed lines a note is as good as rewritten, and the search would be slow. */
const MAX_CHANGED_LINES = 1000;

/** Where the gap above a line has gone after an edit. Lines typed into the gap stay above it. */
export function followLine(before: string, after: string, lineIndex: number): number {
  if (before === after) return lineIndex;
  const lines = splitLines(after);
  const runs = diffArrays(splitLines(before), lines, { maxEditLength: MAX_CHANGED_LINES });
  if (!runs) return lines.length;
  let old = 0;
  let now = 0;
  for (const { added, removed, count } of runs) {
    if (!added && old + count > lineIndex) return removed ? now : now + lineIndex - old;
    if (!added) old += count;
    if (!removed) now += count;
  }
  return now;
}
