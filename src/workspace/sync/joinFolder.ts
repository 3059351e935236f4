import { markAllUnsent } from '../../db/repositories/outboxRepository';
import { writeMembership } from '../../db/repositories/syncFileRepository';
import { FolderError } from '../../sync/folder';
import { MARKER_PATH, MARKER_TEXT } from '../../sync/format/layout';
import { toBytes } from '../../sync/format/text';
import { putNote } from '../saveNotes';
import { transact } from '../transact';
import { BACKGROUND, commit, type Link } from './link';
import { isOutside, isUntouched, vouchFor } from './seen';

/** Starts afresh with a folder: all of it will be read, and all that it lacks will be written. */
export async function beginJoining(link: Link): Promise<void> {
  const membership = { id: link.remote.folder.id, joining: true };
  for (const path of [...link.files.byPath.keys()]) link.files.drop(path);
  await commit(link, async (db) => {
    await writeMembership(db, membership);
    await markAllUnsent(db);
  });
  link.membership = membership;
}

/** For a listing with no marker. The folder is new or was emptied, unless the listing is wrong. */
export async function markFolder(link: Link): Promise<void> {
  const { remote } = link;
  if ((await remote.pull(new Map(), [MARKER_PATH])).marked) {
    throw new FolderError('offline', 'The folder’s listing was incomplete.');
  }
  if (!link.membership?.joining) await beginJoining(link);
  const marker = { path: MARKER_PATH, bytes: toBytes(MARKER_TEXT), over: null };
  const [outcome] = await remote.push([marker]);
  // Another device may have written it first.
  if (outcome instanceof FolderError && outcome.fault !== 'changed') throw outcome;
}

export async function finishJoining(link: Link): Promise<void> {
  const { ws, files, pending } = link;
  const membership = { id: link.remote.folder.id, joining: false };
  await transact(
    ws,
    [],
    (tx) => {
      for (const note of ws.notes.values()) {
        if (note.presence === 'missing' || isUntouched(note)) continue;
        if (files.ofNote(note.id).length > 0) continue;
        if (!isOutside(note)) putNote(tx, { ...note, dirty: true });
        else if (note.presence === 'present')
          putNote(tx, { ...note, ...vouchFor(note, ws.deviceId) });
        pending.add(note.id);
      }
      tx.writes.push((db) => writeMembership(db, membership));
    },
    BACKGROUND,
  );
  link.membership = membership;
}
