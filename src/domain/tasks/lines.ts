const LINE_BREAK = /(\r\n|\n|\r)/;

/** The same text at the same offsets, with `\n` closing every line, even where a lone `\r` did. */
export function withNewlines(body: string): string {
  return body.includes('\r') ? body.replace(/\r(?!\n)/g, '\n') : body;
}

/** Where the line that holds `offset` stops, in text from `withNewlines`. */
export function endOfLine(text: string, offset: number): number {
  const end = text.indexOf('\n', offset);
  return end < 0 ? text.length : end;
}

/** Lines at the even positions, each followed by its line break. The last line has none. */
export function linesAndBreaks(body: string): string[] {
  return body.split(LINE_BREAK);
}

export function splitLines(body: string): string[] {
  return body.split(/\r\n|\n|\r/);
}

/** The line break that the note uses. */
export function lineBreakOf(body: string): string {
  return LINE_BREAK.exec(body)?.[0] ?? '\n';
}

/** The column after `char`. A tab runs to the next multiple of four. */
export function columnAfter(char: string, column: number): number {
  return char === '\t' ? column + 4 - (column % 4) : column + 1;
}
