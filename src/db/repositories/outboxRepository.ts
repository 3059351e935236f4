import type { NoteVersion } from '../../domain/notes/note';
import { runBatch, type Database } from '../database';

/** Of these notes, or with null of any. */
export async function readDirtyVersions(
  db: Database,
  noteIds: readonly string[] | null,
  limit: number,
) {
  const rows = await db.getAllAsync<NoteVersion & { body: string }>(
    `SELECT id, note_id AS noteId, saved_at AS savedAt, reason, body
     FROM versions INDEXED BY versions_dirty
     WHERE dirty = 1 AND (?1 IS NULL OR note_id IN (SELECT value FROM json_each(?1))) LIMIT ?2`,
    noteIds && JSON.stringify(noteIds),
    limit,
  );
  return rows.map((row) => ({ ...row, body: JSON.parse(row.body) as string }));
}

/** A version whose reason changed while it was being sent stays dirty. */
export function markVersionsSent(db: Database, versions: readonly NoteVersion[]) {
  return runBatch(
    db,
    `UPDATE versions SET dirty = 0
     WHERE (id, reason) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    versions.map(({ id, reason }) => [id, reason]),
  );
}

/** Gives another note the same history. A version's id starts with its note's. */
export function copyVersions(db: Database, fromNoteId: string, toNoteId: string) {
  return db.runAsync(
    `INSERT OR IGNORE INTO versions (id, note_id, saved_at, reason, dirty, body)
     SELECT ?2 || substr(id, length(?1) + 1), ?2, saved_at, 'snapshot', 1, body
     FROM versions WHERE note_id = ?1`,
    fromNoteId,
    toNoteId,
  );
}

/** For a folder that is new, or has lost some of what this device wrote. */
export function markAllUnsent(db: Database) {
  return db.execAsync(`
    UPDATE records SET dirty = 1;
    UPDATE versions SET dirty = 1;
    UPDATE attachment_outbox SET dirty = 1;`);
}

/** Null bytes ask for the file to be removed. */
export function queueAttachment(db: Database, path: string, bytes: Uint8Array | null) {
  return db.runAsync(
    'INSERT OR REPLACE INTO attachment_outbox (path, dirty, bytes) VALUES (?, 1, ?)',
    path,
    bytes,
  );
}

/** Held until the workspace joins another folder, which makes it dirty. */
export function holdAttachment(db: Database, path: string, bytes: Uint8Array) {
  return db.runAsync(
    'INSERT OR IGNORE INTO attachment_outbox (path, dirty, bytes) VALUES (?, 0, ?)',
    path,
    bytes,
  );
}

export async function readQueuedAttachment(db: Database, path: string) {
  const row = await db.getFirstAsync<{ bytes: Uint8Array | null }>(
    'SELECT bytes FROM attachment_outbox WHERE path = ?',
    path,
  );
  return row?.bytes ?? null;
}

export async function listDirtyAttachments(db: Database): Promise<string[]> {
  const rows = await db.getAllAsync<{ path: string }>(
    'SELECT path FROM attachment_outbox WHERE dirty = 1',
  );
  return rows.map((row) => row.path);
}

/** An attachment that was deleted while it was being sent stays queued for removal. */
export function markAttachmentSent(
  db: Database,
  path: string,
  { removed, keep }: { removed: boolean; keep: boolean },
) {
  const action = keep ? 'UPDATE attachment_outbox SET dirty = 0' : 'DELETE FROM attachment_outbox';
  return db.runAsync(`${action} WHERE path = ? AND (bytes IS NULL) = ?`, path, Number(removed));
}
