import type { Day } from '../dates/day';
import { Refusal } from '../refusal';
import { findBox } from './checkbox';
import { findDueToken } from './dueToken';
import { asTaskText, withDone, withDueDate } from './editLine';
import { lineBreakOf, linesAndBreaks, splitLines } from './lines';
import { marginAt } from './margin';
import { nestedLines } from './parseTasks';
import { scanTasks } from './scanNote';

const OWN_BREAK = /\r\n$|[\r\n]$/;

/** Rewrites the given lines in one pass. Every line break stays as it was. */
export function editLines(
  body: string,
  edits: ReadonlyMap<number, (line: string) => string>,
): string {
  const parts = linesAndBreaks(body);
  for (const [lineIndex, edit] of edits) {
    const line = parts[lineIndex * 2];
    if (line === undefined) throw new Refusal('That line is no longer in the note.');
    parts[lineIndex * 2] = edit(line);
  }
  return parts.join('');
}

/** Ticks or unticks the task on a line, which changes at most one character. */
export function setTaskDone(body: string, lineIndex: number, done: boolean): string {
  if (!isTaskAt(body, lineIndex)) throw new Refusal('That line is not a task.');
  return editLines(body, new Map([[lineIndex, (line) => withDone(line, done)]]));
}

/**
 * Takes lines out, and returns them for `insertLines` to put back. They come without line breaks,
 * except one whose break the remaining note would not supply.
 */
export function removeLines(
  body: string,
  lineIndex: number,
  count: number,
): { body: string; lines: string[] } {
  const parts = linesAndBreaks(body);
  // The last line has no break of its own, so lines that reach it take the breaks before them.
  const takesEarlierBreaks = lineIndex > 0 && (lineIndex + count) * 2 > parts.length;
  const removed = parts.splice(lineIndex * 2 - Number(takesEarlierBreaks), count * 2);
  const rest = parts.join('');
  const lines: string[] = [];
  const supplied = rest === '' ? '' : lineBreakOf(rest);
  for (let index = 0; index < removed.length; index += 2) {
    const pair = [removed[index]!, removed[index + 1] ?? ''];
    const [line, lineBreak] = takesEarlierBreaks ? pair.reverse() : pair;
    lines.push(lineBreak === supplied ? line! : line! + lineBreak);
  }
  return { body: rest, lines };
}

/** Puts lines in before `lineIndex`, which may be the line count, with the note's line breaks. */
export function insertLines(body: string, lineIndex: number, lines: readonly string[]): string {
  const parts = linesAndBreaks(body);
  const supplied = lineBreakOf(body);
  const atEnd = lineIndex * 2 > parts.length;
  const inserted = lines.map((line, index) => {
    const own = OWN_BREAK.exec(line)?.[0];
    const text = own ? line.slice(0, -own.length) : line;
    if (atEnd) return (own ?? supplied) + text;
    return text + (own ?? (body === '' && index === lines.length - 1 ? '' : supplied));
  });
  parts.splice(lineIndex * 2, 0, inserted.join(''));
  return parts.join('');
}

/** A top-level task line. A date typed in the text wins over `dueDate`. */
export function newTaskLine(text: string, dueDate: Day | null, done: boolean): string {
  const written = asTaskText(text);
  const line = `- [${done ? 'x' : ' '}] ${written}`;
  return findDueToken(written) ? line : withDueDate(line, dueDate);
}

/** Where a new top-level task goes at the end of a note. */
export function appendPoint(body: string): number {
  const lines = splitLines(body);
  const lineIndex = lines[lines.length - 1] === '' ? lines.length - 1 : lines.length;
  assertTakesTask(body, lineIndex, '');
  return lineIndex;
}

/** Where a new sub-task goes, after the task's nested lines, and what to put before its marker. */
export function subtaskPoint(
  body: string,
  lineIndex: number,
): { lineIndex: number; indent: string } {
  const tasks = scanTasks(body);
  const position = tasks.findIndex((task) => task.lineIndex === lineIndex);
  if (position < 0) throw new Refusal('That line is not a task.');
  const lines = splitLines(body);
  const own = prefixOf(lines[lineIndex]!);
  const sibling = tasks.findLast((task) => task.parentIndex === position);
  const siblingPrefix = sibling && prefixOf(lines[sibling.lineIndex]!);
  // A sub-task in a quote of its own is no pattern for the next one.
  const indent =
    siblingPrefix?.split('>').length === own.split('>').length
      ? siblingPrefix
      : own + stepUnder(lines[lineIndex]!, own);
  const point = lineIndex + 1 + nestedLines(body, lineIndex).count;
  assertTakesTask(body, point, indent);
  return { lineIndex: point, indent };
}

function prefixOf(line: string): string {
  return line.slice(0, marginAt(line, 0).end).replace('\ufeff', '');
}

/** The extra indent that lines a sub-task up with its parent's box. */
function stepUnder(line: string, prefix: string): string {
  const marker = line.slice(marginAt(line, 0).end, findBox(line, 0) - 1);
  if (prefix.endsWith('\t') && !prefix.includes('>')) return '\t';
  return ' '.repeat(marker.length + Number(prefix.endsWith('>')));
}

function isTaskAt(body: string, lineIndex: number): boolean {
  return scanTasks(body).some((task) => task.lineIndex === lineIndex);
}

function assertTakesTask(body: string, lineIndex: number, indent: string): void {
  if (isTaskAt(insertLines(body, lineIndex, [`${indent}- [ ] task`]), lineIndex)) return;
  throw new Refusal(
    'The note has an unclosed code block or comment there. Close it to add a task.',
  );
}
