import MarkdownIt from 'markdown-it';
import { linkAt } from '../links/linkSyntax';

/** Emphasis inside emphasis, which the parser does not limit. Deeper marks are dropped. */
const MAX_INLINE_DEPTH = 8;
const BLOCK_RULES = ['table', 'code', 'fence', 'blockquote', 'hr', 'list', 'heading', 'lheading'];

/** The addresses that a note's `[label]: https://…` lines define, by label. */
export type References = Record<string, { href: string; title: string }>;

export const isWebAddress = (url: string) => /^https?:\/\//i.test(url);

/** Reads one row. HTML stays text, except for comments, which are left out. */
function createParser(references: References): MarkdownIt {
  const parser = new MarkdownIt({ html: false, linkify: true }).disable('reference');
  parser.core.ruler.before('block', 'references', ({ env }) => void (env.references = references));
  // Without this, "notes.md" would be an address in Moldova.
  parser.linkify.set({ fuzzyLink: false, fuzzyEmail: false });

  parser.inline.ruler.before('link', 'wikilink', (state, silent) => {
    const link = linkAt(state.src, state.pos);
    if (!link || link.end > state.posMax) return false;
    if (!silent) {
      const token = state.push('wikilink', '', 0);
      token.content = link.alias ?? link.target;
      token.attrSet('target', link.target);
    }
    state.pos = link.end;
    return true;
  });

  parser.inline.ruler.before('autolink', 'comment', (state) => {
    if (!state.src.startsWith('<!--', state.pos)) return false;
    const closer = state.src.indexOf('-->', state.pos);
    if (closer < 0 || closer + 3 > state.posMax) return false;
    state.pos = closer + 3;
    return true;
  });

  parser.core.ruler.push('shallow', ({ tokens }) => {
    for (const token of tokens) {
      let depth = 0;
      token.children &&= token.children.filter(({ nesting }) => {
        depth += nesting;
        return nesting === 0 || depth - Math.min(nesting, 0) <= MAX_INLINE_DEPTH;
      });
    }
  });
  // The renderer would load images, and lay them and hard breaks out as blocks.
  parser.core.ruler.push('plain', ({ tokens }) => {
    for (const child of tokens.flatMap((token) => token.children ?? [])) {
      if (child.type === 'image') Object.assign(child, { type: 'picture', children: null });
      if (child.type === 'hardbreak') child.type = 'softbreak';
    }
  });
  return parser;
}

export function rowParsers(references: References) {
  return { block: createParser(references), inline: createParser(references).disable(BLOCK_RULES) };
}

export type RowParsers = ReturnType<typeof rowParsers>;

/** Finds where blocks begin and end without reading their text, and collects the references. */
export const outlineParser = new MarkdownIt().disable(['inline', 'linkify']);
// Any other definition, such as a footnote, would vanish with no link to show for it.
outlineParser.validateLink = isWebAddress;
