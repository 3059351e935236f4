import { titleKey } from '../notes/title';
import { inlineCodeSpans } from '../tasks/inlineCode';
import { proseRanges } from '../tasks/scanNote';
import { linkAt, type WikiLink } from './linkSyntax';
import { titlesNamedBy } from './linkTarget';

const LINE = /[^\n\r]+/g;

/** The links of one line, outside inline code, with offsets into that line. */
function linksInLine(line: string): WikiLink[] {
  const links: WikiLink[] = [];
  const code = inlineCodeSpans(line);
  let nextCode = 0;
  for (let at = line.indexOf('[['); at >= 0;) {
    while (nextCode < code.length && code[nextCode]!.end <= at) nextCode++;
    const inCode = nextCode < code.length && code[nextCode]!.start <= at;
    const link = inCode || line[at - 1] === '\\' ? null : linkAt(line, at);
    if (link) links.push(link);
    at = line.indexOf('[[', link ? link.end : at + 1);
  }
  return links;
}

/** Every link of a note, in order. Code, comments and front matter hold none. */
export function findLinks(body: string): WikiLink[] {
  if (!body.includes('[[')) return [];
  const links: WikiLink[] = [];
  for (const range of proseRanges(body)) {
    for (const line of body.slice(range.start, range.end).matchAll(LINE)) {
      if (!line[0].includes('[[')) continue;
      const by = range.start + line.index;
      for (const link of linksInLine(line[0])) {
        const { start, end, targetStart } = link;
        links.push({ ...link, start: start + by, end: end + by, targetStart: targetStart + by });
      }
    }
  }
  return links;
}

/**
 * The distinct keys of a note's link targets. A key keeps its #heading, because only the other
 * titles can tell it from a "#" in a title: read keys with `resolveLink` or `mayLinkTo`.
 */
export function linkKeysOf(body: string): string[] {
  return [...new Set(findLinks(body).map((link) => titleKey(link.target)))];
}

/**
 * Points the links to `oldTitle` at `newTitle`, keeping aliases and headings. `hasTitle` says
 * whether a note has a title key, so that renaming "Bug" leaves links to "Bug #12" alone.
 */
export function rewriteLinks(
  body: string,
  oldTitle: string,
  newTitle: string,
  hasTitle: (key: string) => boolean = () => false,
): string {
  const oldKey = titleKey(oldTitle);
  const newKey = titleKey(newTitle);
  const isKnown = (key: string) => key === oldKey || (key !== newKey && hasTitle(key));
  // A space keeps a bracket or backslash at the title's edge apart from the link's own marks.
  const readsBack = linkAt(`[[${newTitle}]]`, 0)?.target === newTitle && !newTitle.endsWith('\\');
  const written = readsBack ? newTitle : ` ${newTitle} `;
  let rewritten = '';
  let copied = 0;
  for (const { target, targetStart } of findLinks(body)) {
    const named = titlesNamedBy(target).find((title) => isKnown(titleKey(title)));
    if (named === undefined || titleKey(named) !== oldKey) continue;
    rewritten += body.slice(copied, targetStart) + written;
    copied = targetStart + named.length;
  }
  return rewritten + body.slice(copied);
}
