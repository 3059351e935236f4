import type { Note } from '../../domain/notes/note';
import { isNamedFor, notePath, pathKey } from '../../sync/format/fileNames';
import { TRASH } from '../../sync/format/layout';
import { startsWith } from '../../sync/push';
import type { KnownFile } from './knownFiles';
import type { Link } from './link';
import { byStanding, isReadable, isTrash } from './ownership';

/** An unreadable file is left as it is, unless it is the start of the very bytes that we hold. */
async function isCutWrite({ remote }: Link, file: KnownFile, note: Note, bytes: Uint8Array) {
  if (!file.cause || (file.note && file.note.id !== note.id)) return false;
  if (file.stub) return true;
  const [content] = await remote.folder.read([file.path]);
  return content instanceof Uint8Array && startsWith(bytes, content);
}

/** Where a note is written: over its own file if that bears its title, or else under a free name. */
export async function targetOf(
  link: Link,
  note: Note,
  bytes: Uint8Array,
  reserved: ReadonlySet<string>,
): Promise<{ path: string; over: string | null }> {
  const { files } = link;
  const deleted = note.presence === 'deleted';
  const over = ({ path, tag }: KnownFile) => ({ path, over: files.absent.has(path) ? null : tag });
  const own = files
    .ofNote(note.id)
    .filter((file) => isTrash(file) === deleted && isNamedFor(file.path, note.title, note.id))
    .sort(byStanding);
  const home = own.find((file) => isReadable(files, file));
  if (home) return over(home);
  for (const file of own) {
    if (files.absent.has(file.path) || (await isCutWrite(link, file, note, bytes)))
      return over(file);
  }

  for (let attempt = 0; ; attempt++) {
    const path = notePath(deleted ? TRASH : note.folder, note.title, note.id, attempt);
    if (reserved.has(pathKey(path))) continue;
    const [holder] = files.named(path);
    if (!holder) return { path, over: null };
    if (await isCutWrite(link, holder, note, bytes)) return over(holder);
  }
}
