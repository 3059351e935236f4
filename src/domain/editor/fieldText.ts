import { endOfLine, lineBreakOf } from '../tasks/lines';
import { applyEdit, changeBetween } from './textEdit';

// Text fields know only \n. These carry text between a field and a body with other line ends.

export function toFieldText(body: string): string {
  return body.includes('\r') ? body.replace(/\r\n?/g, '\n') : body;
}

/** The body once its field reads `typed`. Lines that were not touched keep their line ends. */
export function fromFieldText(body: string, typed: string): string {
  if (!body.includes('\r')) return typed;
  const change = changeBetween(toFieldText(body), typed);
  const lineBreak = lineBreakOf(body);
  const edited = applyEdit(body, {
    start: bodyOffset(body, change.start),
    end: bodyOffset(body, change.end),
    insert: change.insert.replaceAll('\n', lineBreak),
  });
  // A lone \r that ends up beside a \n would turn two line ends into one.
  return toFieldText(edited) === typed ? edited : typed.replaceAll('\n', lineBreak);
}

/** Where a line, counted from 0, ends in a field. Past the last line, the end of the text. */
export function endOfFieldLine(text: string, line: number): number {
  let end = -1;
  for (let index = 0; index <= line && end < text.length; index++) end = endOfLine(text, end + 1);
  return end;
}

function bodyOffset(body: string, fieldOffset: number): number {
  let offset = fieldOffset;
  for (let at = body.indexOf('\r\n'); at >= 0 && at < offset; at = body.indexOf('\r\n', at + 2)) {
    offset++;
  }
  return offset;
}
