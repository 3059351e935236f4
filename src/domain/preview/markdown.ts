import MarkdownIt from 'markdown-it';
import { linkAt } from '../links/linkSyntax';

/** Emphasis inside emphasis, which the parser does not limit. Deeper marks are dropped. */
const MAX_INLINE_DEPTH = 8;
const BLOCK_RULES = ['table', 'code', 'fence', 'blockquote', 'hr', 'list', 'heading', 'lheading'];

/** HTML stays text. So do link definitions, as each row is parsed apart from the others. */
function createParser(): MarkdownIt {
  const parser = new MarkdownIt({ html: false, linkify: true }).disable('reference');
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

export const blockParser = createParser();
export const inlineParser = createParser().disable(BLOCK_RULES);
/** Finds where blocks begin and end without reading their text. */
export const outlineParser = createParser().disable(['inline', 'linkify']);
