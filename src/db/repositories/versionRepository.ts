import type { NoteVersion } from '../../domain/notes/note';
import { runBatch, type Database } from '../database';

export type VersionEntry = NoteVersion & {
  body: string;
  /** True until it is in the notes folder. */
  dirty: boolean;
};

const KEPT_PER_NOTE = 50;

export function listVersions(db: Database, noteId: string) {
  return db.getAllAsync<NoteVersion>(
    `SELECT id, note_id AS noteId, saved_at AS savedAt, reason FROM versions
     WHERE note_id = ? ORDER BY saved_at DESC, rowid DESC`,
    noteId,
  );
}

export async function readVersionBody(db: Database, id: string): Promise<string | null> {
  const row = await db.getFirstAsync<{ body: string }>(
    'SELECT body FROM versions WHERE id = ?',
    id,
  );
  return row && JSON.parse(row.body);
}

/** A conflict outranks a missing note's text, which outranks a snapshot. */
const OUTRANKS = `(excluded.reason NOT IN ('snapshot', reason) AND reason <> 'conflict')`;

/** The same text is one version: it keeps its latest time and its highest reason. */
export async function writeVersions(db: Database, versions: readonly VersionEntry[]) {
  await runBatch(
    db,
    `INSERT INTO versions (id, note_id, saved_at, reason, dirty, body)
     SELECT value ->> 'id', value ->> 'noteId', value ->> 'savedAt', value ->> 'reason',
       value ->> 'dirty', value -> 'body' FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET
       saved_at = max(saved_at, excluded.saved_at),
       dirty = dirty OR (excluded.dirty AND ${OUTRANKS}),
       reason = iif(${OUTRANKS}, excluded.reason, reason)`,
    versions,
  );
  // A conflict that nobody has looked at neither counts towards the cap nor falls to it.
  await runBatch(
    db,
    `DELETE FROM versions WHERE id IN (
       SELECT id FROM (
         SELECT id, row_number() OVER (PARTITION BY note_id ORDER BY saved_at DESC, id) AS age
         FROM versions v
         WHERE note_id IN (SELECT value FROM json_each(?)) AND (reason <> 'conflict'
           OR EXISTS (SELECT 1 FROM records WHERE kind = 'reviewed' AND key = v.id))
       ) WHERE age > ${KEPT_PER_NOTE})`,
    [...new Set(versions.map((version) => version.noteId))],
  );
}
