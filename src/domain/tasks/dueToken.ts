import { isDay, type Day } from '../dates/day';
import { inlineCodeSpans, type Span } from './inlineCode';

const TOKEN_LENGTH = '@YYYY-MM-DD'.length;
const TOKEN = /(?:^|\s)@\d{4}-\d\d-\d\d(?![\p{L}\p{N}])/gu;

export interface DueToken extends Span {
  day: Day;
}

/** The first real `@YYYY-MM-DD` that stands as a word of its own, outside inline code. */
export function findDueToken(text: string): DueToken | null {
  const at = text.indexOf('@');
  if (at < 0) return null;
  const code = inlineCodeSpans(text);
  let nextCode = 0;
  TOKEN.lastIndex = at > 0 ? at - 1 : 0;
  while (TOKEN.test(text)) {
    const end = TOKEN.lastIndex;
    const start = end - TOKEN_LENGTH;
    while (nextCode < code.length && code[nextCode]!.end <= start) nextCode++;
    if (nextCode < code.length && code[nextCode]!.start < start) continue;
    const day = text.slice(start + 1, end);
    if (isDay(day)) return { start, end, day };
  }
  return null;
}

/** The text less the token and the space before it. Empty when the token was all of it. */
export function withoutToken(text: string, token: Span): string {
  return (text.slice(0, token.start > 0 ? token.start - 1 : 0) + text.slice(token.end)).trim();
}
