import { messageOf } from '../domain/refusal';
import type { Database, SqlValue } from './database';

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

/** Each row as an array of `columns`. They travel as one text, many times faster than row by row. */
export async function readRows<Row extends SqlValue[]>(
  db: Database,
  columns: string,
  from: string,
  ...params: SqlValue[]
): Promise<Row[]> {
  const sql = `SELECT json_group_array(json_array(${columns})) AS json FROM ${from}`;
  const result = await db.getFirstAsync<{ json: string }>(sql, ...params);
  return JSON.parse(result?.json ?? '[]');
}

/** Visits a table's `data`, and its `extra` column, in pages so that the screen stays responsive. */
export async function eachRow<Data, Extra extends SqlValue = null>(
  db: Database,
  { table, extra = 'NULL' }: { table: 'notes' | 'tasks' | 'sync_files'; extra?: string },
  onSkip: OnSkip,
  visit: (data: Data, extra: Extra) => void,
): Promise<void> {
  const readPage = (after: number) =>
    readRows<[position: number, id: string, data: string, extra: Extra]>(
      db,
      `position, id, CAST(data AS TEXT), ${extra}`,
      `(SELECT rowid AS position, * FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ${PAGE_ROWS})`,
      after,
    );
  for (let last: number | undefined = 0; last !== undefined;) {
    const rows = await readPage(last);
    for (const [, id, data, more] of rows) {
      tryRow(`${table}/${id}`, onSkip, () => visit(JSON.parse(data), more));
    }
    last = rows[PAGE_ROWS - 1]?.[0];
  }
}
