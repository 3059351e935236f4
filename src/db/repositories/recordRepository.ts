import type { RecordKind, StoredRecord } from '../../domain/records/recordSchema';
import { runBatch, type Database } from '../database';
import { tryRow, type OnSkip } from '../rows';

interface RecordRow {
  kind: RecordKind;
  key: string;
  value: string;
  stamp: number;
  device: string;
}

/** A change made on this device. Its stamp is raised to `step` above the one that it replaces. */
export type OwnRecord = StoredRecord & { step: number };

type RecordName = Pick<StoredRecord, 'kind' | 'key'>;

const COLUMNS = 'r.kind, r.key, r.value, r.stamp, r.device';

/** Rows go as arrays with the value already as text, so that SQLite has little JSON to parse. */
function upsert(db: Database, records: readonly StoredRecord[], dirty: 0 | 1, newStamp: string) {
  return runBatch(
    db,
    `INSERT INTO records (kind, key, value, stamp, device, dirty)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, ${dirty}
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET
       value = excluded.value, stamp = ${newStamp}, device = excluded.device, dirty = ${dirty}`,
    records.map(({ kind, key, value, stamp, device }) => [
      kind,
      key,
      JSON.stringify(value),
      stamp,
      device,
    ]),
  );
}

function toRecords<K extends RecordKind>(rows: RecordRow[], onSkip: OnSkip = () => undefined) {
  const records: StoredRecord<K>[] = [];
  for (const row of rows) {
    tryRow(`records/${row.kind}/${row.key}`, onSkip, () =>
      records.push({ ...row, kind: row.kind as K, value: JSON.parse(row.value) }),
    );
  }
  return records;
}

export async function readRecordsOfKinds(
  db: Database,
  kinds: readonly RecordKind[],
  onSkip: OnSkip,
) {
  const rows = await db.getAllAsync<RecordRow>(
    `SELECT ${COLUMNS} FROM records r WHERE kind IN (SELECT value FROM json_each(?))`,
    JSON.stringify(kinds),
  );
  return toRecords(rows, onSkip);
}

export async function readRecords(db: Database, names: readonly RecordName[]) {
  const rows = await db.getAllAsync<RecordRow>(
    `SELECT ${COLUMNS} FROM json_each(?) j
     CROSS JOIN records r ON r.kind = j.value ->> 0 AND r.key = j.value ->> 1`,
    JSON.stringify(names.map(({ kind, key }) => [kind, key])),
  );
  return toRecords(rows);
}

/** Every card record of these notes, whether or not a line matches it now. */
export async function readCardRecords(db: Database, noteIds: readonly string[]) {
  // Keys start with "<note id>/", and "0" is the character after "/".
  const rows = await db.getAllAsync<RecordRow>(
    `SELECT ${COLUMNS} FROM json_each(?) j
     CROSS JOIN records r ON r.kind = 'card' AND r.key > j.value || '/' AND r.key < j.value || '0'`,
    JSON.stringify(noteIds),
  );
  return toRecords<'card'>(rows);
}

export async function readDirtyRecords(db: Database, limit: number) {
  const rows = await db.getAllAsync<RecordRow>(
    `SELECT ${COLUMNS} FROM records r INDEXED BY records_dirty WHERE dirty = 1 LIMIT ?`,
    limit,
  );
  return toRecords(rows);
}

export async function writeOwnRecords(db: Database, records: readonly OwnRecord[]) {
  for (const step of new Set(records.map((record) => record.step))) {
    const alike = records.filter((record) => record.step === step);
    await upsert(db, alike, 1, `max(excluded.stamp, stamp + ${step})`);
  }
}

export function writeReceivedRecords(db: Database, records: readonly StoredRecord[]) {
  return upsert(db, records, 0, 'excluded.stamp');
}

/** A record that changed again while it was being sent stays dirty. */
export function markRecordsSent(db: Database, records: readonly StoredRecord[]) {
  return runBatch(
    db,
    `UPDATE records SET dirty = 0 WHERE (kind, key, stamp) IN
       (SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?))`,
    records.map(({ kind, key, stamp }) => [kind, key, stamp]),
  );
}
