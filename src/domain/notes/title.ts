import { MAX_TITLE_LENGTH } from '../limits';
import { Refusal } from '../refusal';

/** What two titles are compared by. */
export function titleKey(title: string): string {
  // Upper case first, so that ß meets SS and ς meets σ.
  return title.trim().toUpperCase().toLowerCase().normalize('NFC');
}

/** The title to store for what was typed. Refuses one that a link could not name. */
export function checkTitle(typed: string): string {
  const title = typed.trim();
  if (title === '') throw new Refusal('Give the note a title.');
  if ([...title].length > MAX_TITLE_LENGTH) {
    throw new Refusal(`A title holds up to ${MAX_TITLE_LENGTH} characters.`);
  }
  if (/[\n\r\u2028\u2029]/.test(title)) throw new Refusal('A title must fit on one line.');
  const reserved = /\[\[|\]\]|\|/.exec(title);
  if (reserved) throw new Refusal(`A title can’t contain ${reserved[0]}, which links use.`);
  return title;
}
