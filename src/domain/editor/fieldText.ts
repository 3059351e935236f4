import { lineBreakOf } from '../tasks/lines';
import type { Span } from '../tasks/inlineCode';
import { applyEdit, caretAt, changeBetween } from './textEdit';

// Text fields know only \n. These carry text between a field and a body with other line ends.

export function toFieldText(body: string): string {
  return body.includes('\r') ? body.replace(/\r\n?/g, '\n') : body;
}

/** The body once its field reads `typed`. Lines that were not touched keep their line ends. */
export function fromFieldText(body: string, typed: string): string {
  if (!body.includes('\r')) return typed;
  const change = changeBetween(toFieldText(body), typed);
  return applyEdit(body, {
    start: bodyOffset(body, change.start),
    end: bodyOffset(body, change.end),
    insert: change.insert.replaceAll('\n', lineBreakOf(body)),
  });
}

/** A place in a note: the end of a line, or some columns of it. Lines count from 0. */
export interface Place {
  line: number;
  column?: number;
  length?: number;
}

/** Where a place is in a field. One that no longer exists gives the nearest that does. */
export function spanOfPlace(text: string, { line, column, length = 0 }: Place): Span {
  let start = 0;
  let end = text.indexOf('\n');
  for (let index = 0; index < line && end >= 0; index++) {
    start = end + 1;
    end = text.indexOf('\n', start);
  }
  if (end < 0) end = text.length;
  if (column === undefined) return caretAt(end);
  return { start: Math.min(start + column, end), end: Math.min(start + column + length, end) };
}

function bodyOffset(body: string, fieldOffset: number): number {
  let offset = fieldOffset;
  for (let at = body.indexOf('\r\n'); at >= 0 && at < offset; at = body.indexOf('\r\n', at + 2)) {
    offset++;
  }
  return offset;
}
