import { Refusal } from '../domain/refusal';
import { CORE_TABLES } from './coreTables';
import { inTransaction, type Database } from './database';
import { SYNC_TABLES } from './syncTables';

/** Entry n takes the database from format n to n + 1. A released entry never changes. */
const MIGRATIONS: readonly string[] = [CORE_TABLES + SYNC_TABLES];

export async function migrate(db: Database, migrations = MIGRATIONS): Promise<void> {
  const row = await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const format = row?.user_version ?? 0;
  if (format > migrations.length) {
    throw new Refusal(
      'This workspace was saved by a newer version of the app. Update the app to open it.',
    );
  }
  if (format === migrations.length) return;
  await inTransaction(db, async () => {
    for (const sql of migrations.slice(format)) await db.execAsync(sql);
    await db.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
