import { runBatch, runKeyed, type Database } from '../database';
import { eachRow } from '../rows';

/** The folder that the known files belong to. It is being joined until it has been read once. */
export interface FolderMembership {
  id: string;
  joining: boolean;
}

export async function readMembership(db: Database): Promise<FolderMembership | null> {
  const row = await db.getFirstAsync<{ id: string; joining: number }>('SELECT * FROM sync_folder');
  return row && { id: row.id, joining: row.joining === 1 };
}

export async function writeMembership(db: Database, { id, joining }: FolderMembership) {
  await db.runAsync('DELETE FROM sync_folder');
  await db.runAsync('INSERT INTO sync_folder (id, joining) VALUES (?, ?)', id, Number(joining));
}

/** A damaged row is passed over, since its file is then simply read again. */
export function eachKnownFile<File>(db: Database, visit: (file: File) => void) {
  return eachRow(db, { table: 'sync_files' }, () => undefined, visit);
}

export function writeKnownFiles(db: Database, files: readonly { path: string }[]) {
  return runKeyed(
    db,
    `INSERT INTO sync_files (id, data) SELECT key, value FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET data = excluded.data`,
    files.map((file) => [file.path, file]),
  );
}

export function forgetKnownFiles(db: Database, paths: readonly string[]) {
  return runBatch(db, 'DELETE FROM sync_files WHERE id IN (SELECT value FROM json_each(?))', paths);
}
