import type { Database } from '../database';

/** The id is made with the database and ends with it, so its edit counters never restart. */
export async function ensureDeviceId(db: Database, makeId: () => string): Promise<string> {
  const row = await db.getFirstAsync<{ id: string }>('SELECT id FROM device');
  if (row) return row.id;
  const id = makeId();
  await db.runAsync('INSERT INTO device (id) VALUES (?)', id);
  return id;
}
