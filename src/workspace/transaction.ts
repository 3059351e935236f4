import type { Database } from '../db/database';
import type { OwnRecord } from '../db/repositories/recordRepository';
import type { VersionEntry } from '../db/repositories/versionRepository';
import type { StoredRecord } from '../domain/records/recordSchema';
import type { Journal } from './journal';
import type { Workspace } from './workspace';

/** One change in the making. Memory is changed at once; the rest is written when it ends. */
export interface Transaction {
  readonly ws: Workspace;
  readonly now: number;
  readonly journal: Journal;
  /** The bodies that were loaded for it, as they were stored. */
  readonly storedBodies: ReadonlyMap<string, string>;
  readonly newBodies: Map<string, string>;
  /** The card records of its notes, if it asked for them. */
  readonly storedCards: ReadonlyMap<string, StoredRecord<'card'>>;
  /** The notes whose unsaved typing was saved at its start. */
  readonly typed: Set<string>;
  readonly ownRecords: Map<string, OwnRecord>;
  readonly versions: VersionEntry[];
  /** Further SQL for the same database transaction. */
  readonly writes: ((db: Database) => Promise<unknown>)[];
  /** Run once everything is written, before the next job in the queue. */
  readonly onWritten: (() => void)[];
}

/** The body that a note has at this point of the transaction, whether or not the note is present. */
export function bodyOf(tx: Transaction, noteId: string): string {
  const body = tx.newBodies.get(noteId) ?? tx.storedBodies.get(noteId);
  if (body !== undefined) return body;
  if (tx.ws.notes.has(noteId)) throw new Error(`The text of note ${noteId} was not loaded.`);
  return '';
}
