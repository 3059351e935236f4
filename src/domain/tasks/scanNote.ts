import { findBox } from './checkbox';
import { findDueToken, withoutToken } from './dueToken';
import type { Span } from './inlineCode';
import { endOfLine, withNewlines } from './lines';
import { literalBlocks } from './literalBlocks';
import { marginAt, staysUnder, type Margin } from './margin';
import type { TaskLine } from './task';

const NO_MARGIN: Margin = { indents: [0], end: 0, blank: false };

/** Every task of a note, in order. Runs on each save, in time linear in the note's length. */
export function scanTasks(body: string): TaskLine[] {
  const text = withNewlines(body);
  const blocks = literalBlocks(text);
  const tasks: TaskLine[] = [];
  const margins: Margin[] = [];
  /** The innermost task whose nested lines are still running. */
  let parentIndex: number | null = null;
  let nextBlock = 0;

  for (let start = 0, end, lineIndex = 0; start < text.length; start = end + 1, lineIndex++) {
    end = endOfLine(text, start);
    if (end === start) continue;
    const box = findBox(text, start);
    if (box < 0 && parentIndex === null) continue;

    const margin = startsAtEdge(text.charCodeAt(start)) ? NO_MARGIN : marginAt(text, start);
    if (margin === NO_MARGIN) parentIndex = null;
    while (parentIndex !== null && !staysUnder(margins[parentIndex]!, margin)) {
      parentIndex = tasks[parentIndex]!.parentIndex;
    }
    if (box < 0) continue;

    while (nextBlock < blocks.length && blocks[nextBlock]!.end <= start) nextBlock++;
    if (nextBlock < blocks.length && blocks[nextBlock]!.start <= start) continue;
    const written = text.slice(box + 3, end).trim();
    if (written === '') continue;

    const due = findDueToken(written);
    tasks.push({
      lineIndex,
      text: (due && withoutToken(written, due)) || written,
      done: text[box] !== ' ',
      dueDate: due && due.day,
      parentIndex,
    });
    parentIndex = margins.push(margin) - 1;
  }
  return tasks;
}

/** The parts of a note outside front matter, fenced code and block comments. */
export function proseRanges(body: string): Span[] {
  const ranges: Span[] = [];
  let start = 0;
  for (const block of literalBlocks(withNewlines(body))) {
    if (block.start > start) ranges.push({ start, end: block.start });
    start = block.end;
  }
  if (start < body.length) ranges.push({ start, end: body.length });
  return ranges;
}

/** Printable ASCII other than `>`: most lines, which then need no margin measured. */
function startsAtEdge(code: number): boolean {
  return code > 32 && code < 127 && code !== 62;
}
