import {
  listComebacks,
  listOpenConflicts,
  removeComeback,
} from '../../db/repositories/noticeRepository';
import type { NoteVersion } from '../../domain/notes/note';
import { addBack, foundOnlyIn, type Find } from '../../domain/notes/onlyInVersion';
import { editBodies, liveBodyOf } from '../editNotes';
import { readVersion } from '../notes/history';
import { readBody } from '../notes/readNotes';
import { putRecord } from '../records';
import { transact } from '../transact';
import { enqueue, type Workspace } from '../workspace';

export interface Notices {
  /** The losing sides of conflicts, until the user has looked at them on any device. */
  conflicts: readonly NoteVersion[];
  /** Deleted notes that came back because they had been edited elsewhere. */
  comebacks: readonly string[];
}

export function readNotices(ws: Workspace): Promise<Notices> {
  return enqueue(
    ws,
    async (db) => ({ conflicts: await listOpenConflicts(db), comebacks: await listComebacks(db) }),
    { background: true },
  );
}

/** The other version's text, and the tasks and ticks that only it has. */
export async function compareConflict(ws: Workspace, { id, noteId }: NoteVersion) {
  const body = await readVersion(ws, id);
  return { body, finds: foundOnlyIn(body, await readBody(ws, noteId)) };
}

/** The finds are worked out again on the note's live text, so that none is added twice. */
export async function addBackFinds(ws: Workspace, version: NoteVersion, finds: readonly Find[]) {
  const { id, noteId } = version;
  const other = await readVersion(ws, id);
  const lines = new Set(finds.map((find) => find.lineIndex));
  await transact(
    ws,
    [noteId],
    (tx) => editBodies(tx, [{ noteId, body: addBack(other, liveBodyOf(tx, noteId), lines) }]),
    { withCards: true },
  );
}

export function markReviewed(ws: Workspace, versionId: string): Promise<void> {
  return transact(ws, [], (tx) => putRecord(tx, 'reviewed', versionId, true));
}

export async function dismissComeback(ws: Workspace, noteId: string): Promise<void> {
  await enqueue(ws, (db) => removeComeback(db, noteId));
}
