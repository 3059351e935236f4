import { markAllUnsent } from '../../db/repositories/outboxRepository';
import type { Note } from '../../domain/notes/note';
import { deviceFolder } from '../../sync/format/layout';
import { saveNotes } from '../saveNotes';
import { transact } from '../transact';
import { bodyOf } from '../transaction';
import { addVersion } from '../versions';
import { readAgain, type Link } from './link';
import { carryOver, findMoves } from './movedNotes';
import { isTrash } from './ownership';
import { reviewClaims } from './reviewClaims';
import { isUntouched } from './seen';

const LISTINGS_UNTIL_GONE = 2;

/** Notes what a pull did not find. Only listings count, and they must follow one another. */
export function markAbsent(link: Link, absent: readonly string[], looked?: readonly string[]) {
  const counts = link.files.absent;
  const notFound = new Set(absent);
  for (const path of looked ?? [...counts.keys()]) if (!notFound.has(path)) counts.delete(path);
  for (const path of absent) counts.set(path, (counts.get(path) ?? 0) + (looked ? 0 : 1));
}

/** After a listing: forgets the files that are gone, and hides the notes that have none left. */
export async function hideMissingNotes(link: Link): Promise<void> {
  const { ws, files } = link;
  const gone = [...files.absent].flatMap(([path, listings]) =>
    listings >= LISTINGS_UNTIL_GONE ? (files.byPath.get(path) ?? []) : [],
  );
  for (const { path } of gone) files.drop(path);
  const goneNotes = gone.flatMap(({ note }) => note ?? []);
  for (const { id } of goneNotes) for (const file of files.ofNote(id)) readAgain(link, file);
  reviewClaims(
    link,
    goneNotes.map(({ claim }) => claim),
  );

  const isMissing = (note: Note | undefined): note is Note =>
    note?.presence === 'present' &&
    !note.dirty &&
    files.ofNote(note.id).every(isTrash) &&
    !isUntouched(note);
  const ids = [...ws.notes.values()].filter(isMissing).map(({ id }) => id);
  if (gone.length + ids.length === 0) return;

  const moves = findMoves(files, goneNotes);
  await transact(
    ws,
    [...ids, ...moves.values()],
    (tx) => {
      const saves = ids
        .map((id) => ws.notes.get(id))
        .filter(isMissing)
        .map((note) => {
          const body = bodyOf(tx, note.id);
          const movedTo = moves.get(note.id);
          if (movedTo) carryOver(tx, note.id, movedTo);
          // A provider may have dropped the file before any other device saw it.
          else addVersion(tx, note.id, body, 'missing');
          const presence: Note['presence'] = movedTo ? 'deleted' : 'missing';
          return { note: { ...note, presence }, body };
        });
      saveNotes(tx, saves, 'outside');
      tx.writes.push(files.takeWrite());
      const own = deviceFolder(ws.deviceId);
      if (gone.some(({ path }) => path.startsWith(own))) tx.writes.push(markAllUnsent);
    },
    { background: true, withCards: true },
  );
}
