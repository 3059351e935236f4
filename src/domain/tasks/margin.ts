import { columnAfter } from './lines';

/** What stands to the left of a line's text. */
export interface Margin {
  /** The indent before each `>`, then the indent of the text itself. */
  indents: number[];
  /** The offset of the text. */
  end: number;
  blank: boolean;
}

const SPACE = /[^\S\r\n]/;

/** Reads the margin of the line at `start`, through at most `maxQuotes` quote markers. */
export function marginAt(text: string, start: number, maxQuotes = Infinity): Margin {
  const indents: number[] = [];
  let column = 0;
  let origin = 0;
  let end = text[start] === '\ufeff' ? start + 1 : start;
  for (; end < text.length; end++) {
    const char = text[end]!;
    if (char === ' ') column++;
    else if (char === '>' && indents.length < maxQuotes) {
      indents.push(Math.max(0, column - origin));
      // One space after the marker belongs to it.
      origin = ++column + 1;
    } else if (char !== '-' && SPACE.test(char)) column = columnAfter(char, column);
    else break;
  }
  indents.push(column > origin ? column - origin : 0);
  return { indents, end, blank: end === text.length || text[end] === '\n' || text[end] === '\r' };
}

/** Whether a line carries on a task's nested lines: it is blank, or deeper than the task's marker. */
export function staysUnder(task: Margin, line: Margin): boolean {
  const quotes = task.indents.length - 1;
  const lineQuotes = line.indents.length - 1;
  for (let level = 0; level < quotes && level < lineQuotes; level++) {
    if (line.indents[level]! < task.indents[level]!) return false;
  }
  if (line.blank && lineQuotes <= quotes) return true;
  return lineQuotes >= quotes && line.indents[quotes]! > task.indents[quotes]!;
}
