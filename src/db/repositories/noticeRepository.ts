import type { NoteVersion } from '../../domain/notes/note';
import { runBatch, type Database } from '../database';

/** The conflict versions that nobody has looked at, newest first. */
export function listOpenConflicts(db: Database) {
  return db.getAllAsync<NoteVersion>(
    `SELECT id, note_id AS noteId, saved_at AS savedAt, reason FROM versions v
     WHERE reason = 'conflict'
       AND NOT EXISTS (SELECT 1 FROM records WHERE kind = 'reviewed' AND key = v.id)
     ORDER BY saved_at DESC`,
  );
}

export async function listComebacks(db: Database): Promise<string[]> {
  const rows = await db.getAllAsync<{ note_id: string }>('SELECT note_id FROM comebacks');
  return rows.map((row) => row.note_id);
}

export function addComebacks(db: Database, noteIds: readonly string[]) {
  return runBatch(db, 'INSERT OR IGNORE INTO comebacks SELECT value FROM json_each(?)', noteIds);
}

export function removeComeback(db: Database, noteId: string) {
  return db.runAsync('DELETE FROM comebacks WHERE note_id = ?', noteId);
}
