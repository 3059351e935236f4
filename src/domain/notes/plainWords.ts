import { readListLine } from '../editor/listLine';
import { findDueToken, withoutToken } from '../tasks/dueToken';
import { plainText } from '../tasks/inlineMarkdown';
import { splitLines } from '../tasks/lines';

const COMMENT = /<!--[^]*?(?:-->|$)/g;
/** A fence, a rule, the line under a table's head, or the address of a reference link. */
const NO_WORDS = /^(?:```|~~~|[-*_=|:\s]*$|\[[^\]]+\]:\s*<?https?:)/;
const STOPS = '.!?:…。';
const HEADING = /^#{1,6}\s+/;
const LINK_OR_IMAGE = /(?<![\w[\]])!?\[([^[\]]*)\](?:\((?:[^()]|\([^()]*\))*\)|\[[^[\]]*\])/g;

/**
 * A little Markdown as one line to glance at: no marks or due dates, and dots between blocks.
 * It reads no further line once it has `enough` characters.
 */
export function plainWords(markdown: string, enough = Infinity): string {
  let words = '';
  let inParagraph = false;
  for (const line of splitLines(markdown.replace(COMMENT, ''))) {
    const { marker, box, text } = readListLine(line);
    if (NO_WORDS.test(text)) {
      inParagraph = false;
      continue;
    }
    const isParagraph = marker === '' && !HEADING.test(text);
    const runsOn = words === '' || (inParagraph && isParagraph) || STOPS.includes(words.at(-1)!);
    words += runsOn ? ' ' : ' · ';
    inParagraph = isParagraph;
    const due = box ? findDueToken(text) : null;
    const shown = (due && withoutToken(text, due)) || text;
    words += plainText(shown.replace(HEADING, '').replace(LINK_OR_IMAGE, '$1'));
    if (words.length > enough) break;
  }
  return words.replace(/[\s\0]+/g, ' ').trim();
}
