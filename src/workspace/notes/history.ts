import { listVersions, readVersionBody } from '../../db/repositories/versionRepository';
import type { NoteVersion } from '../../domain/notes/note';
import { Refusal } from '../../domain/refusal';
import { editBodies, liveBodyOf } from '../editNotes';
import { transact } from '../transact';
import { addVersion } from '../versions';
import { enqueue, type Workspace } from '../workspace';

/** Newest first. */
export function versionsOf(ws: Workspace, noteId: string): Promise<NoteVersion[]> {
  return enqueue(ws, (db) => listVersions(db, noteId));
}

export async function readVersion(ws: Workspace, versionId: string): Promise<string> {
  const body = await enqueue(ws, (db) => readVersionBody(db, versionId));
  if (body === null) throw new Refusal('That version is no longer kept.');
  return body;
}

/** Makes a version the note's body, and keeps the body that it replaces as a version. */
export async function restoreVersion(ws: Workspace, noteId: string, versionId: string) {
  const body = await readVersion(ws, versionId);
  await transact(
    ws,
    [noteId],
    (tx) => {
      addVersion(tx, noteId, liveBodyOf(tx, noteId));
      editBodies(tx, [{ noteId, body }]);
    },
    { withCards: true },
  );
}
