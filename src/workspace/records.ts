import type { OwnRecord } from '../db/repositories/recordRepository';
import type { Card } from '../domain/board/cardSchema';
import { recordName } from '../domain/records/newest';
import type { RecordKind, RecordValue } from '../domain/records/recordSchema';
import type { Transaction } from './transaction';
import type { ResidentKind, ResidentRecords, Workspace } from './workspace';

/** An action outruns any sightings that follow from the same record, even on a slow clock. */
const ACTION_STEP = 1000;
const SIGHTING_STEP = 1;

export function recordsOf<K extends ResidentKind>(ws: Workspace, kind: K) {
  const all: ResidentRecords = ws.records;
  const records: Map<string, RecordValue<K> | null> = all[kind];
  return records;
}

function write<K extends RecordKind>(
  tx: Transaction,
  record: { kind: K; key: string; value: RecordValue<K> | null; stamp: number; step: number },
): void {
  const own = { ...record, device: tx.ws.deviceId } as OwnRecord;
  tx.ownRecords.set(recordName(record), own);
}

/** Writes a record for something that the user did, and returns its stamp. */
export function recordAction<K extends RecordKind>(
  tx: Transaction,
  kind: K,
  key: string,
  value: RecordValue<K> | null,
): number {
  write(tx, { kind, key, value, stamp: tx.now, step: ACTION_STEP });
  return tx.now;
}

/** Writes a card record that only follows from a note's text, so that it is easily beaten. */
export function recordSighting(tx: Transaction, key: string, value: Card, stamp: number): void {
  write(tx, { kind: 'card', key, value, stamp, step: SIGHTING_STEP });
}

/** Sets a record, or deletes it with null. It reaches other devices with the next sync. */
export function putRecord<K extends ResidentKind>(
  tx: Transaction,
  kind: K,
  key: string,
  value: RecordValue<K> | null,
): void {
  tx.journal.set(recordsOf(tx.ws, kind), key, value);
  recordAction(tx, kind, key, value);
}
