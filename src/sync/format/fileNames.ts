import { isDay, type Day } from '../../domain/dates/day';
import { fingerprint } from '../../domain/fingerprint';
import { dailyNoteId } from '../../domain/notes/note';
import { toBytes } from './text';

/** Leaves room, under the usual 255 bytes, for what a provider adds to a conflict copy's name. */
const MAX_STEM_BYTES = 150;
const FORBIDDEN = /[<>:"/\\|?*\u0000-\u001f\u007f\ud800-\udfff]/gu;
const WINDOWS_DEVICE = /^(?:con|prn|aux|nul|com[\d¹²³]|lpt[\d¹²³])(?= *(?:\.|$))/i;

/** What two paths are compared by, since most disks ignore case and some decompose accents. */
export const pathKey = (path: string) => path.normalize('NFC').toLowerCase();

export const folderOf = (path: string) => path.slice(0, Math.max(path.lastIndexOf('/'), 0));

const stemOf = (path: string) =>
  path.slice(path.lastIndexOf('/') + 1, -'.md'.length).normalize('NFC');

/** The title as a name that Windows, macOS and OneDrive all accept. */
function safeStem(title: string): string {
  let stem = title
    .normalize('NFC')
    .replace(FORBIDDEN, '-')
    .replace(/_vti_/gi, '-vti-')
    .replace(/^[\s.~]+/, '');
  while (stem.length * 3 > MAX_STEM_BYTES && toBytes(stem).length > MAX_STEM_BYTES) {
    stem = [...stem].slice(0, -1).join('');
  }
  return stem.replace(/[\s.]+$/, '').replace(WINDOWS_DEVICE, '$&_') || 'Untitled';
}

const mark = (id: string) => fingerprint(id).slice(0, 6);

/** Where a note's file goes. Each later attempt is for when the one before it is taken. */
export function notePath(folder: string, title: string, id: string, attempt: number): string {
  const suffix = attempt === 0 ? '' : ` (${mark(id)}${attempt > 1 ? `-${attempt}` : ''})`;
  return `${folder && `${folder}/`}${safeStem(title)}${suffix}.md`;
}

/** False once another program has renamed the file, or for a provider's conflict copy. */
export function isNamedFor(path: string, title: string, id: string): boolean {
  const stem = stemOf(path);
  if (stem === title) return true;
  const bare = stem.replace(/ \(([\da-f]{6})(?:-\d+)?\)$/, (suffix, digits) =>
    digits === mark(id) ? '' : suffix,
  );
  return pathKey(bare) === pathKey(safeStem(title));
}

export const titleFromPath = (path: string) => stemOf(path).trim() || 'Untitled';

/** The id of a file that has none of its own. Every device derives the same one. */
export function idFromPath(path: string): string {
  const stem = stemOf(path);
  return isDay(stem) ? dailyNoteId(stem) : fingerprint(pathKey(path));
}

/** The id that a file takes when another file holds `takenId`. */
export const spareId = (path: string, takenId: string) =>
  fingerprint(takenId + path.normalize('NFC'));

export function dayOfNote(id: string): Day | null {
  const day = id.slice(-'YYYY-MM-DD'.length);
  return id === dailyNoteId(day) && isDay(day) ? day : null;
}
