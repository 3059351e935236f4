import type { Note } from '../../domain/notes/note';
import { runKeyed, type Database } from '../database';
import { eachRow, type OnSkip } from '../rows';

export function eachNote(db: Database, onSkip: OnSkip, visit: (note: Note) => void) {
  return eachRow(db, { table: 'notes' }, onSkip, visit);
}

export function writeNotes(db: Database, notes: readonly Note[]) {
  return runKeyed(
    db,
    `INSERT INTO notes (id, data) SELECT key, value FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET data = excluded.data`,
    notes.map((note) => [note.id, note]),
  );
}

export async function readBodies(db: Database, noteIds: readonly string[]) {
  if (noteIds.length === 0) return new Map<string, string>();
  const rows = await db.getAllAsync<{ note_id: string; body: string }>(
    'SELECT note_id, body FROM bodies WHERE note_id IN (SELECT value FROM json_each(?))',
    JSON.stringify(noteIds),
  );
  return new Map<string, string>(rows.map((row) => [row.note_id, JSON.parse(row.body)]));
}

export function writeBodies(db: Database, bodies: ReadonlyMap<string, string>) {
  return runKeyed(
    db,
    `INSERT INTO bodies (note_id, body) SELECT key, value FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET body = excluded.body`,
    [...bodies].map(([noteId, body]) => [noteId, JSON.stringify(body)]),
  );
}
