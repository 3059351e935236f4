import type { NoteFields } from '../../domain/notes/note';
import { Refusal } from '../../domain/refusal';
import { dayOfNote } from '../../sync/format/fileNames';
import { readVersionFile, type VersionFile } from '../../sync/format/versionFile';
import type { Arrival } from '../../sync/pull';
import { saveNotes } from '../saveNotes';
import { transact } from '../transact';
import type { Transaction } from '../transaction';
import { versionIdOf } from '../versions';
import { BACKGROUND, type Link } from './link';
import { bytesOf } from './registerNoteFile';
import { OUTSIDE } from './seen';

/** Lists a note that went missing before this device saw it, so that it can be restored here too. */
function listAsMissing(tx: Transaction, { noteId, title, savedAt, reason, body }: VersionFile) {
  if (reason !== 'missing' || !title || tx.ws.notes.has(noteId)) return;
  const note: NoteFields = {
    id: noteId,
    title,
    fontFamily: null,
    dailyDate: dayOfNote(noteId),
    folder: '',
    createdAt: savedAt,
    updatedAt: savedAt,
    presence: 'missing',
    seen: {},
    editedBy: OUTSIDE,
    dirty: false,
  };
  saveNotes(tx, [{ note, body }], 'outside');
}

export function receiveVersions(link: Link, arrivals: readonly Arrival[]): Promise<void> {
  const versions = arrivals.flatMap((arrival) => {
    const bytes = bytesOf(link, arrival);
    if (!bytes) return [];
    const { path, tag } = arrival.entry;
    try {
      const version = readVersionFile(bytes);
      link.files.put({ path, tag, versionOf: version.noteId });
      return { ...version, id: versionIdOf(version.noteId, version.body), dirty: false };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      link.files.put({ path, tag, cause: error.message });
      return [];
    }
  });
  return transact(
    link.ws,
    [],
    (tx) => {
      for (const version of versions) listAsMissing(tx, version);
      tx.versions.push(...versions);
      tx.writes.push(link.files.takeWrite());
    },
    BACKGROUND,
  );
}
