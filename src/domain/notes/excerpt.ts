const EXCERPT_LENGTH = 120;
/** Only this much of a body is read, so a huge note costs no more than a short one. */
const READ_LENGTH = 600;

const NOT_TEXT = /<!--[^]*?(?:-->|$)|^[ \t]*(?:```|~~~).*|^[ \t]*(?:[-*_=][ \t]*){3,}$/gm;
const LINE_MARKS = /^[ \t>]*(?:#{1,6}[ \t]+|(?:[-*+]|\d+[.)])[ \t]+(?:\[[ xX]\](?!\S))?)?/gm;
const WIKI_LINK = /\[\[(?:[^[\]|\n]*\|)?([^[\]\n]+)\]\]/g;
const WEB_LINK = /!?\[([^[\]\n]*)\]\([^()\n]*\)/g;
const EMPHASIS = /(\*{1,3}|~~|`)(?=\S)(.*?\S)\1/g;

/** The start of a body as one line of plain text. */
export function excerptOf(body: string): string {
  const text = body
    .slice(0, READ_LENGTH)
    .replace(NOT_TEXT, '')
    .replace(LINE_MARKS, '')
    .replace(WIKI_LINK, '$1')
    .replace(WEB_LINK, '$1')
    .replace(EMPHASIS, '$2')
    .replace(/[\s\0]+/g, ' ')
    .trim();
  // A cut may fall inside an emoji.
  return text.slice(0, EXCERPT_LENGTH).replace(/[\uD800-\uDBFF]$/, '');
}
