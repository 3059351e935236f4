import { messageOf } from '../domain/refusal';
import type { Database } from './database';

export interface SkippedRow {
  name: string;
  cause: string;
}

export type OnSkip = (row: SkippedRow) => void;

const PAGE_ROWS = 2000;

/** Reads one row; a damaged one is reported and left as it is, so that the rest still load. */
export function tryRow(name: string, onSkip: OnSkip, read: () => void): void {
  try {
    read();
  } catch (error) {
    onSkip({ name, cause: `Its database row is damaged: ${messageOf(error)}` });
  }
}

/** Visits a whole table in pages, so that the screen stays responsive. */
export async function eachRow<Row>(
  db: Database,
  table: 'notes' | 'tasks' | 'sync_files',
  onSkip: OnSkip,
  visit: (row: Row) => void,
): Promise<void> {
  for (let last: number | undefined = 0; last !== undefined;) {
    const rows: (Row & { position: number; id: string })[] = await db.getAllAsync(
      `SELECT rowid AS position, * FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ${PAGE_ROWS}`,
      last,
    );
    for (const row of rows) tryRow(`${table}/${row.id}`, onSkip, () => visit(row));
    last = rows[PAGE_ROWS - 1]?.position;
  }
}
