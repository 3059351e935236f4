import type { Day } from '../dates/day';
import { findDueToken, withoutToken } from '../tasks/dueToken';
import { withDueDate } from '../tasks/editLine';
import { proseRanges } from '../tasks/scanNote';
import { readListLine } from './listLine';
import { caretAt, changeBetween, linesAround, type Field, type TextEdit } from './textEdit';

/** What a toolbar button or key does to a field; null when it has nothing to do. */
export type Command = (field: Field) => TextEdit | null;

/** Deep enough to nest under both `-` and `1.` in every Markdown reader. */
const INDENT = '    ';
const LAST_INDENT = /(^|> )([ \t]*?)(?:\t| {1,4})$/;

/** Enter in a list starts the next item. On an empty item it steps out, then ends the list. */
export const continueList: Command = (field) => {
  const { text, selection } = field;
  const line = linesAround({ text, selection: caretAt(selection.start) });
  const { margin, marker, box, text: rest } = readListLine(text.slice(line.start, line.end));
  if (marker === '' || selection.start < line.end - rest.length) return null;
  if (!proseRanges(text).some(({ start, end }) => start <= line.start && line.start < end)) {
    return null;
  }
  if (rest === '') return outdent(field) ?? rewriteLines(field, () => margin);
  const next = marker.replace(/\d+/, (number) => String(Number(number) + 1));
  return insertText(`\n${margin}${next}${box && '[ ] '}`)(field);
};

/** Gives the selected lines a checkbox, or takes it away if they all have one. */
export const toggleCheckbox: Command = (field) => {
  const allBoxed = selectedLines(field).every((line) => !line.trim() || readListLine(line).box);
  const removes = allBoxed && selectedLines(field).some((line) => line.trim());
  return rewriteLines(field, (line) => {
    const { margin, text } = readListLine(line);
    return removes ? margin + text : withCheckbox(line);
  });
};

export const indent: Command = (field) =>
  rewriteLines(field, (line) => {
    const { margin } = readListLine(line);
    return margin + (margin.includes('\t') ? '\t' : INDENT) + line.slice(margin.length);
  });

export const outdent: Command = (field) =>
  rewriteLines(field, (line) => {
    const { margin } = readListLine(line);
    return margin.replace(LAST_INDENT, '$1$2') + line.slice(margin.length);
  });

/** Dates the selected lines, making tasks of those that are not. */
export const setDueDate =
  (day: Day | null): Command =>
  (field) =>
    rewriteLines(field, (line) => {
      if (day === null) {
        const { box, text } = readListLine(line);
        const due = box ? findDueToken(text) : null;
        return due ? line.slice(0, -text.length) + withoutToken(text, due) : line;
      }
      const task = withCheckbox(line);
      // On an empty item the caret stays before the date, ready for the text.
      return readListLine(task).text.trim() ? withDueDate(task, day) : `${task} @${day}`;
    });

const insertText =
  (insert: string): Command =>
  ({ selection }) => ({
    ...selection,
    insert,
    selection: caretAt(selection.start + insert.length),
  });

/** Writes a Markdown link after the selection, which it leaves alone. */
export const insertWebLink =
  ({ url, title }: { url: string; title: string }): Command =>
  ({ text, selection: { end } }) => {
    const gap = /\S/.test(text[end - 1] ?? '') ? ' ' : '';
    const label = (title || url).replace(/[\\[\]`*<]/g, '\\$&').replace(/\s+/g, ' ');
    const address = url.replace(/[()\\]/g, '\\$&').replace(/\s/g, encodeURIComponent);
    return insertText(`${gap}[${label}](${address})`)({ text, selection: caretAt(end) });
  };

export function isInList(field: Field): boolean {
  return selectedLines(field).some((line) => readListLine(line).marker !== '');
}

export function dueDateAtCaret(field: Field): Day | null {
  const { box, text } = readListLine(selectedLines(field)[0] ?? '');
  return (box && findDueToken(text)?.day) || null;
}

function withCheckbox(line: string): string {
  const { margin, marker, box, text } = readListLine(line);
  return `${margin}${marker || '- '}${(box || '[ ]').padEnd(4)}${text}`;
}

function selectedLines(field: Field): string[] {
  const { start, end } = linesAround(field);
  return field.text.slice(start, end).split('\n');
}

/** Several lines stay selected, and blank ones among them are left alone. A caret keeps its word. */
function rewriteLines(field: Field, rewrite: (line: string) => string): TextEdit | null {
  const span = linesAround(field);
  const lines = selectedLines(field);
  const before = lines.join('\n');
  const after = lines
    .map((line) => (lines.length > 1 && !line.trim() ? line : rewrite(line)))
    .join('\n');
  if (after === before) return null;

  const change = changeBetween(before, after);
  const edit = { ...change, start: span.start + change.start, end: span.start + change.end };
  if (lines.length > 1) {
    return { ...edit, selection: { start: span.start, end: span.start + after.length } };
  }
  const oldHead = before.length - readListLine(before).text.length;
  const { text } = readListLine(after);
  // A date added to an empty item starts with a space, which the box would otherwise claim.
  const newHead = after.length - text.length - Number(before.length === oldHead && text !== '');
  const follow = (offset: number) =>
    span.start + Math.min(after.length, newHead + Math.max(0, offset - span.start - oldHead));
  return {
    ...edit,
    selection: { start: follow(field.selection.start), end: follow(field.selection.end) },
  };
}
