import { formatISO } from 'date-fns/formatISO';
import { toFieldText } from '../editor/fieldText';
import { proseRanges } from '../tasks/scanNote';
import type { Note } from './note';

export type ExportedNote = Pick<Note, 'title' | 'createdAt' | 'updatedAt'> & { body: string };

/** One Markdown document: each note is its title, its dates as front matter, then its body. */
export function exportNotes(notes: readonly ExportedNote[]): string {
  return notes.map(sectionOf).join('\n');
}

function sectionOf({ title, createdAt, updatedAt, body }: ExportedNote): string {
  const dates = `---\ncreated: ${formatISO(createdAt)}\nupdated: ${formatISO(updatedAt)}\n---\n`;
  const text = toFieldText(body).trimEnd();
  return `# ${title}\n\n${dates}${text && `\n${closed(text)}\n`}`;
}

/** Ends a code block or comment left open, which would swallow every note after it. */
function closed(text: string): string {
  const followed = `${text}\n\n#`;
  const lastProse = proseRanges(followed).at(-1);
  if (lastProse?.end === followed.length) return text;
  const opener = /`{3,}|~{3,}|<!--/.exec(followed.slice(lastProse?.end ?? 0))?.[0] ?? '';
  return `${text}\n${opener === '<!--' ? '-->' : opener}`;
}
