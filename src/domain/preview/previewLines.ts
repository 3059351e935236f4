import { readListLine, type ListLine } from '../editor/listLine';
import { literalBlocks } from '../tasks/literalBlocks';
import { marginAt } from '../tasks/margin';

/** Where a line sits: how many list items and quotes hold it. */
export interface Nesting {
  depth: number;
  quotes: number;
}

/** A list item's first line, or a run of other lines with their nesting taken off. */
export type Piece = Nesting &
  ({ kind: 'item'; lineIndex: number; item: ListLine } | { kind: 'run'; lines: string[] });

/**
 * Takes lists and quotes apart line by line, as the task parser reads them. Every task then gets
 * a box at any indent, and the Markdown parser never meets deep nesting.
 */
export function piecesOf(text: string): Piece[] {
  const literals = literalBlocks(text);
  const pieces: Piece[] = [];
  /** The indents of the list items that are still open. */
  let open: number[] = [];
  let quotes = 0;
  let runMargin = 0;
  let nextLiteral = 0;
  let start = 0;

  text.split('\n').forEach((line, lineIndex) => {
    while (nextLiteral < literals.length && literals[nextLiteral]!.end < start) nextLiteral++;
    const literalStart = literals[nextLiteral]?.start ?? Infinity;
    const last = pieces.at(-1);
    const inLiteral = literalStart < start;
    const opensLiteral = literalStart === start;
    start += line.length + 1;

    const margin = marginAt(line, 0, inLiteral ? quotes : Infinity);
    if (inLiteral || margin.blank) {
      if (last?.kind === 'run') last.lines.push(line.slice(Math.min(runMargin, margin.end)));
      return;
    }
    if (margin.indents.length - 1 !== quotes) open = [];
    quotes = margin.indents.length - 1;
    const indent = margin.indents[quotes]!;
    while (open.length > 0 && open.at(-1)! >= indent) open.pop();

    const item = readListLine(line);
    if (item.marker !== '' && !opensLiteral) {
      pieces.push({ kind: 'item', depth: open.length, quotes, lineIndex, item });
      open.push(indent);
    } else if (last?.kind === 'run' && last.depth === open.length && last.quotes === quotes) {
      last.lines.push(line.slice(Math.min(runMargin, margin.end)));
    } else {
      runMargin = open.length > 0 || quotes > 0 ? margin.end : 0;
      pieces.push({ kind: 'run', depth: open.length, quotes, lines: [line.slice(runMargin)] });
    }
  });
  return pieces;
}
