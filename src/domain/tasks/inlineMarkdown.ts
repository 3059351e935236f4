import { linkAt } from '../links/linkSyntax';
import { inlineCodeSpans } from './inlineCode';

/** A stretch of a task's text that is drawn one way. */
export interface TextRun {
  text: string;
  bold?: boolean;
  italic?: boolean;
  struck?: boolean;
  code?: boolean;
  /** The target of a `[[link]]`. */
  note?: string;
  url?: string;
}

type Emphasis = 'bold' | 'italic' | 'struck';
type Piece = TextRun & { opens?: Emphasis[]; closes?: Emphasis[] };

const SPECIAL = /\\[!-/:-@[-`{-~]|[`[]|\bhttps?:\/\/|\*+|_+|~+/g;
const NAMED_LINK = /\[([^[\]]+)\]\((https?:\/\/(?:[^\s()]|\([^\s()]*\)){1,2000})\)/y;
const BARE_LINK = /https?:\/\/[^\s<>]*[^\s<>.,;:!?)*_~'"]/y;
const WORD = /[\p{L}\p{N}]/u;
const EMPHASIS: Record<string, Emphasis[] | undefined> = {
  '*': ['italic'],
  _: ['italic'],
  '**': ['bold'],
  __: ['bold'],
  '***': ['bold', 'italic'],
  '~~': ['struck'],
};

/** The inline Markdown of one line, in one pass: cards are too many for a full parser. */
export function textRuns(text: string): TextRun[] {
  const runs: TextRun[] = [];
  const active: Partial<Record<Emphasis, boolean>> = {};
  for (const { opens, closes, ...run } of piecesOf(text)) {
    opens?.forEach((emphasis) => (active[emphasis] = true));
    closes?.forEach((emphasis) => delete active[emphasis]);
    if (!opens && !closes && run.text) runs.push({ ...active, ...run });
  }
  return runs;
}

export function hasMarkup(text: string): boolean {
  return text.search(SPECIAL) >= 0;
}

/** The text as it reads aloud, without its markup. */
export function plainText(text: string): string {
  return hasMarkup(text) ? textRuns(text).reduce((all, run) => all + run.text, '') : text;
}

function piecesOf(text: string): Piece[] {
  const pieces: Piece[] = [];
  const codeEnds = new Map(inlineCodeSpans(text).map(({ start, end }) => [start, end]));
  const openers = new Map<string, Piece>();
  let read = 0;
  for (const { 0: mark, index: start } of text.matchAll(SPECIAL)) {
    if (start < read) continue;
    const [piece, end] = pieceAt(text, start, mark, codeEnds.get(start));
    pieces.push({ text: text.slice(read, start) }, piece);
    read = end;

    const emphasis = EMPHASIS[mark];
    if (!emphasis) continue;
    const [before, after] = [text[start - 1] ?? ' ', text[end] ?? ' '];
    // An underscore inside a word, as in a file name, is only an underscore.
    const isEdge = (inner: string, outer: string) =>
      inner.trim() !== '' && !(mark[0] === '_' && WORD.test(outer));
    const opener = openers.get(mark);
    if (opener && isEdge(before, after)) {
      opener.opens = piece.closes = emphasis;
      openers.delete(mark);
    } else if (isEdge(after, before)) openers.set(mark, piece);
  }
  return [...pieces, { text: text.slice(read) }];
}

function pieceAt(text: string, start: number, mark: string, codeEnd?: number): [Piece, number] {
  if (codeEnd !== undefined) {
    const span = text.slice(start, codeEnd);
    const fence = span.search(/[^`]/);
    return [{ text: span.slice(fence, -fence), code: true }, codeEnd];
  }
  const link = mark === '[' && linkAt(text, start);
  if (link) return [{ text: link.alias ?? link.target, note: link.target }, link.end];
  const pattern = mark === '[' ? NAMED_LINK : BARE_LINK;
  pattern.lastIndex = start;
  const web = pattern.exec(text);
  if (web) return [{ text: web[1] ?? web[0], url: web[2] ?? web[0] }, pattern.lastIndex];
  return [{ text: mark[0] === '\\' ? mark.slice(1) : mark }, start + mark.length];
}
