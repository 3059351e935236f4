import { compareText } from '../../domain/board/rank';
import type { NoteFields } from '../../domain/notes/note';
import { spareId } from '../../sync/format/fileNames';
import type { KnownFiles, KnownNoteFile } from './knownFiles';
import { editCount, isSameSeen } from './seen';

/** As the app wrote it, so its header can be trusted. */
export const isIntact = ({ note }: KnownNoteFile) => note.kind === 'whole' || note.kind === 'trash';

export const isTrash = ({ note }: KnownNoteFile) => note.kind === 'trash';

export const isReadable = (files: KnownFiles, file: KnownNoteFile) =>
  !file.cause && !files.absent.has(file.path);

function grade({ note: { kind, named } }: KnownNoteFile): number {
  if (kind === 'plain') return 0;
  return (named ? 3 : 1) + (kind === 'edited' ? 0 : 1);
}

/** The order in which files stand for a note. It follows from the files, so devices agree on it. */
export function byStanding(a: KnownNoteFile, b: KnownNoteFile): number {
  return (
    grade(b) - grade(a) ||
    editCount(b.note.seen) - editCount(a.note.seen) ||
    Number(a.note.twin ?? false) - Number(b.note.twin ?? false) ||
    a.path.length - b.path.length ||
    compareText(a.path, b.path)
  );
}

/** The file that stands for a note, among the notes or in the trash. */
export function homeOf(files: KnownFiles, id: string, trash = false): KnownNoteFile | undefined {
  const candidates = files.ofNote(id).filter((f) => isTrash(f) === trash && isReadable(files, f));
  return candidates.sort(byStanding)[0];
}

/** The note that a file belongs to. An edited copy of another note's file is a note of its own. */
export function ownerOf(files: KnownFiles, file: KnownNoteFile): string {
  if (isIntact(file)) return file.note.claim;
  const rivals = (id: string) =>
    files.claiming(id).filter((other) => other.path !== file.path && isReadable(files, other));
  const isCopy = file.note.kind === 'edited' && !file.note.named;
  const beats = (rival: KnownNoteFile) => (isTrash(rival) ? isCopy : byStanding(rival, file) < 0);

  let id = file.note.claim;
  if (!rivals(id).some(beats)) return id;
  do id = spareId(file.path, id);
  while (rivals(id).some((rival) => !isTrash(rival)));
  return id;
}

/** Whether the file holds exactly this state of the note. */
export function holds(file: KnownNoteFile, note: NoteFields, hash: string): boolean {
  return isIntact(file) && file.note.hash === hash && isSameSeen(file.note.seen, note.seen);
}
