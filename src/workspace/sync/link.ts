import { inTransaction, type Database } from '../../db/database';
import {
  eachKnownFile,
  readMembership,
  type FolderMembership,
} from '../../db/repositories/syncFileRepository';
import { FolderError, type FolderEntry } from '../../sync/folder';
import { formatOf, roleOf } from '../../sync/format/layout';
import type { Outcome } from '../../sync/push';
import type { Remote } from '../../sync/remote';
import type { Change } from '../change';
import { enqueue, type Workspace } from '../workspace';
import { KnownFiles, type KnownFile } from './knownFiles';

/** A workspace tied to a folder. All of it is rebuilt from the database, so it can be thrown away. */
export interface Link {
  readonly ws: Workspace;
  readonly remote: Remote;
  readonly files: KnownFiles;
  membership: FolderMembership | null;
  /** Notes whose file is to be written, or whose old files are to be cleared away. */
  readonly pending: Set<string>;
  /** Paths to look at in the next round. */
  readonly wanted: Set<string>;
  wantsListing: boolean;
  /** A note was saved, or the folder changed, while this round was under way. */
  hasNewSave: boolean;
  hasNewHint: boolean;
  /** The first thing in this round that failed without stopping the rest. */
  failure: FolderError | null;
}

export const BACKGROUND = { background: true };

export function query<T>({ ws }: Link, job: (db: Database) => Promise<T>): Promise<T> {
  return enqueue(ws, job, BACKGROUND);
}

/** Stores the known files, and whatever goes with them, when no note or record has changed. */
export function commit(link: Link, also?: (db: Database) => Promise<unknown>): Promise<void> {
  const write = link.files.takeWrite();
  return query(link, (db) =>
    inTransaction(db, async () => {
      await write(db);
      await also?.(db);
    }),
  );
}

/** A backlog must not hold up an edit. The round that the edit has asked for goes on with it. */
export const shouldGiveWay = (link: Link) => link.hasNewSave || link.hasNewHint;

export function readAgain(link: Link, file: KnownFile): void {
  if (link.files.absent.has(file.path)) return;
  link.files.put({ ...file, tag: '' });
  link.wanted.add(file.path);
}

/** Whether a change was made. If not, whatever is at its path is read before the next try. */
export function succeeded(
  link: Link,
  path: string,
  outcome: Outcome | undefined,
): outcome is FolderEntry | null {
  if (outcome !== undefined && !(outcome instanceof FolderError)) return true;
  link.wanted.add(path);
  if (outcome && outcome.fault !== 'changed' && outcome.fault !== 'missing')
    link.failure ??= outcome;
  return false;
}

export async function openLink(ws: Workspace, remote: Remote): Promise<Link> {
  const files = new KnownFiles();
  const membership = await enqueue(
    ws,
    async (db) => {
      await eachKnownFile<KnownFile>(db, (file) => files.put(file, { saved: true }));
      return readMembership(db);
    },
    BACKGROUND,
  );
  const pending = new Set<string>();
  for (const { id, dirty } of ws.notes.values()) {
    if (dirty || files.ofNote(id).length > 1) pending.add(id);
  }
  const plans = { pending, wanted: new Set<string>(), wantsListing: true };
  const news = { hasNewSave: false, hasNewHint: false, failure: null };
  return { ws, remote, files, membership, ...plans, ...news };
}

/** Queues the notes that a change left unsaved. Returns whether it may have left anything to send. */
export function noteChange(link: Link, { notes, tasks, recordKinds, versioned }: Change): boolean {
  const dirty = notes.flatMap(({ after }) => (after?.dirty ? after.id : []));
  for (const id of dirty) link.pending.add(id);
  link.hasNewSave ||= dirty.length > 0;
  return dirty.length + tasks.length + recordKinds.size + versioned.size > 0;
}

/** Queues a look at what the folder says has changed. Returns whether any of it matters. */
export function noteHint(link: Link, paths: readonly string[] | null): boolean {
  const ours = paths?.filter(roleOf) ?? [];
  for (const path of ours) link.wanted.add(path);
  const needsListing = paths?.some(formatOf) ?? true;
  link.wantsListing ||= needsListing;
  const matters = needsListing || ours.length > 0;
  link.hasNewHint ||= matters;
  return matters;
}
