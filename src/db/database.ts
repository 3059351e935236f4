export type SqlValue = string | number | null | Uint8Array;

/** The part of expo-sqlite's API that works on every platform, the web included. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, ...params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, ...params: SqlValue[]): Promise<Row | null>;
}

/** Runs `work` as one transaction. Callers take turns through the workspace's queue. */
export async function inTransaction(db: Database, work: () => Promise<void>): Promise<void> {
  await db.execAsync('BEGIN');
  try {
    await work();
    await db.execAsync('COMMIT');
  } catch (error) {
    // On a full disk SQLite has rolled back already, and its complaint would hide the cause.
    await db.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Runs a statement that reads `items` through `json_each(?)`, many times faster than row by row. */
export async function runBatch(db: Database, sql: string, items: readonly unknown[]) {
  if (items.length > 0) await db.runAsync(sql, JSON.stringify(items));
}

/** `runBatch` for `json_each`'s `key` and `value`, which spare SQLite parsing each row again. */
export async function runKeyed(
  db: Database,
  sql: string,
  entries: readonly (readonly [string, unknown])[],
  ...params: SqlValue[]
) {
  if (entries.length === 0) return;
  await db.runAsync(sql, ...params, JSON.stringify(Object.fromEntries(entries)));
}
