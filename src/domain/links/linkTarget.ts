import { titleKey } from '../notes/title';
import { splitLines } from '../tasks/lines';

/**
 * The titles that a link's target may name, likeliest first. "#" starts a heading but is also
 * allowed in titles, so "Bug #12#Cause" may name "Bug #12#Cause", "Bug #12" or "Bug". One that
 * no heading follows, as in "C# notes", is always part of the title.
 */
export function titlesNamedBy(target: string): string[] {
  if (!target.includes('#')) return [target];
  const shorter = [...target.matchAll(/#(?=\S)/g)].map(({ index }) =>
    target.slice(0, index).trim(),
  );
  return [target, ...shorter.filter(Boolean).reverse()];
}

/** What a target leads to: the match for the longest title that `find` knows. */
export function resolveLink<T>(
  target: string,
  find: (key: string) => T | undefined,
): T | undefined {
  for (const title of titlesNamedBy(target)) {
    const found = find(titleKey(title));
    if (found !== undefined) return found;
  }
  return undefined;
}

/** Whether any of a note's link keys could lead to the title with this key. */
export function mayLinkTo(links: readonly string[], key: string): boolean {
  return links.some((link) => link.startsWith(key) && titlesNamedBy(link).includes(key));
}

/** The title to give a note that is made from a link: "Pond" for "Pond#Fish", but all of "Bug #12". */
export function newTitleFor(target: string): string {
  return target.replace(/(\S)#\S.*$/, '$1');
}

/** The line of the #heading that a target names in the note with this title, if it has one. */
export function headingLine(target: string, title: string, body: string): number | undefined {
  const heading = titleKey(target).slice(titleKey(title).length).split('#').at(-1)!.trim();
  const line = splitLines(body).findIndex(
    (text) => /^#{1,6}\s/.test(text) && titleKey(text.replace(/^#+/, '')) === heading,
  );
  return line < 0 ? undefined : line;
}
