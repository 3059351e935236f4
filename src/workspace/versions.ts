import { fingerprint } from '../domain/fingerprint';
import type { Note, NoteVersion } from '../domain/notes/note';
import type { Transaction } from './transaction';

const SNAPSHOT_EVERY_MS = 10 * 60 * 1000;

/** The same text of the same note is the same version on every device. */
export function versionIdOf(noteId: string, body: string): string {
  return `${noteId}-${fingerprint(body)}`;
}

export function addVersion(
  tx: Transaction,
  noteId: string,
  body: string,
  reason: NoteVersion['reason'] = 'snapshot',
  savedAt = tx.now,
): void {
  if (body === '') return;
  tx.versions.push({ id: versionIdOf(noteId, body), noteId, body, reason, savedAt, dirty: true });
}

/** Keeps the text that typing is replacing: when typing starts, and then every ten minutes. */
export function snapshotIfDue(tx: Transaction, note: Note, replaced: string): void {
  const last = tx.ws.lastSnapshotAt.get(note.id);
  if (last !== undefined && Math.abs(tx.now - last) < SNAPSHOT_EVERY_MS) return;
  tx.journal.set(tx.ws.lastSnapshotAt, note.id, tx.now);
  addVersion(tx, note.id, replaced, 'snapshot', Math.min(note.updatedAt, tx.now));
}
