import { fingerprint } from '../../domain/fingerprint';
import type { NoteFields } from '../../domain/notes/note';
import { folderOf, titleFromPath } from '../../sync/format/fileNames';
import type { KnownFiles, KnownNoteFile } from './knownFiles';
import type { Link } from './link';
import type { Copy } from './merge';
import { holds, homeOf } from './ownership';
import { isOutside, isSameSeen, isUntouched } from './seen';

function markTwins(files: KnownFiles, home: KnownNoteFile): void {
  for (const file of files.ofNote(home.note.id)) {
    const { kind, hash, seen, twin = false } = file.note;
    const isSame = kind === 'whole' && hash === home.note.hash && isSameSeen(seen, home.note.seen);
    const isTwin = file.path !== home.path && (twin || isSame);
    if (isTwin === twin || files.absent.has(file.path)) continue;
    files.put({ ...file, note: { ...file.note, twin: isTwin } });
  }
}

/** A file that another program renamed gives the note its title, for as long as it is the home. */
function titleOf(files: KnownFiles, note: NoteFields, home: KnownNoteFile): string {
  if (note.dailyDate) return note.dailyDate;
  const { named, title, id, claim } = home.note;
  if (!note.dirty) return named && id === claim ? title : titleFromPath(home.path);
  const copy = files
    .ofNote(id)
    .find(({ path, note: facts }) => named && !facts.named && titleFromPath(path) === note.title);
  return copy?.note.title ?? note.title;
}

/** After a merge: a note takes its place from its file, and a file that is behind is rewritten. */
export function alignWithFiles({ files, pending }: Link, { note, body }: Copy): NoteFields {
  if (note.presence === 'missing' || isUntouched(note)) return note;
  const home = homeOf(files, note.id, note.presence === 'deleted');
  const isBehind = !isOutside(note) && !(home && holds(home, note, fingerprint(body)));
  const aligned = { ...note, dirty: note.dirty || isBehind };
  if (aligned.dirty || files.ofNote(note.id).length > 1) pending.add(note.id);
  if (!home || note.presence === 'deleted') return aligned;
  markTwins(files, home);
  return { ...aligned, title: titleOf(files, aligned, home), folder: folderOf(home.path) };
}
