import { isDay, type Day } from '../dates/day';
import { Refusal } from '../refusal';
import { findBox } from './checkbox';
import { findDueToken, withoutToken } from './dueToken';
import { splitLines } from './lines';

// Each function takes one task line, without its line break, and leaves the rest of it as it was.

export function withDone(line: string, done: boolean): string {
  const box = boxOf(line);
  if ((line[box] !== ' ') === done) return line;
  return line.slice(0, box) + (done ? 'x' : ' ') + line.slice(box + 1);
}

/** Replaces the shown text. The due date stays, unless the new text brings its own. */
export function withText(line: string, shownText: string): string {
  const text = asTaskText(shownText);
  return rewrite(line, (written) => {
    const due = findDueToken(written);
    if (!due) return text;
    const shown = withoutToken(written, due);
    if (text === shown) return written;
    const token = `@${due.day}`;
    const own = findDueToken(text);
    if (own && own.day !== findDueToken(shown)?.day) return text;
    // A second date that was already there as text must stay behind the due date.
    if (own) return `${text.slice(0, own.start)}${token} ${text.slice(own.start)}`;

    const tail = written.slice(due.end);
    const inPlace = `${text.slice(0, text.length - tail.length)} ${token}${tail}`.trim();
    const moved = findDueToken(inPlace);
    return moved && withoutToken(inPlace, moved) === text ? inPlace : `${text} ${token}`;
  });
}

export function withDueDate(line: string, day: Day | null): string {
  if (day !== null && !isDay(day)) throw new Refusal(`${day} is not a date.`);
  return rewrite(line, (written) => {
    const due = findDueToken(written);
    if (!due) return day === null ? written : `${written} @${day}`;
    if (day !== null) return `${written.slice(0, due.start)}@${day}${written.slice(due.end)}`;
    const rest = withoutToken(written, due);
    if (rest === '') throw new Refusal('This task is only a date. Give it some text first.');
    return rest;
  });
}

/** Typed text as it can stand on one task line. */
export function asTaskText(typed: string): string {
  const lines = splitLines(typed).map((line) => line.trim());
  const text = lines.filter(Boolean).join(' ');
  if (text === '') throw new Refusal('A task needs some text.');
  return text;
}

function boxOf(line: string): number {
  const box = findBox(line, 0);
  if (box < 0 || line.slice(box + 2).trim() === '') throw new Refusal('That line is not a task.');
  return box;
}

function rewrite(line: string, change: (written: string) => string): string {
  const start = line.length - line.slice(boxOf(line) + 2).trimStart().length;
  const end = line.trimEnd().length;
  return line.slice(0, start) + change(line.slice(start, end)) + line.slice(end);
}
