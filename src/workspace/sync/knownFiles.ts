import type { Database } from '../../db/database';
import { forgetKnownFiles, writeKnownFiles } from '../../db/repositories/syncFileRepository';
import type { Seen } from '../../domain/notes/note';
import { pathKey } from '../../sync/format/fileNames';
import type { Frame } from '../../sync/format/noteFile';

/** What a note's file held when it was last read or written. */
export interface NoteFacts {
  /** 'whole' and 'trash' are as the app wrote them; 'edited' has our header and 'plain' has none. */
  kind: 'whole' | 'trash' | 'edited' | 'plain';
  /** The id that the file asks for, and the one that it has. They differ when another file won. */
  claim: string;
  id: string;
  /** The title in its header, and whether its name still goes with that title. */
  title: string;
  named: boolean;
  seen: Seen;
  hash: string;
  frame: Frame;
  addedAt: number;
  /** An identical copy that the user made. It is left alone. */
  twin?: boolean;
  /** Another file has stood for its note since it was read, so the note may lack its text. */
  ousted?: boolean;
}

/** Stands in `hash` for a new file whose first write was cut short. */
export const NEVER_WHOLE = '';

export interface KnownFile {
  path: string;
  /** Empty when the file must be read again. */
  tag: string;
  /** Why it could not be read, or not all of it. The facts below are then from before. */
  cause?: string;
  /** It stops inside our header, so there is nothing in it to lose. */
  stub?: boolean;
  note?: NoteFacts;
  /** Only for this device's own logs. */
  log?: { length: number; hash: string };
  versionOf?: string;
}

export type KnownNoteFile = KnownFile & { note: NoteFacts };

function groupsOf({ path, note, log, versionOf, cause }: KnownFile): string[] {
  if (versionOf) return [`versions ${versionOf}`];
  const groups = [log ? 'logs' : `name ${pathKey(path)}`];
  if (cause) groups.push('skipped');
  if (note) groups.push(`note ${note.id}`, `claim ${note.claim}`);
  if (note && note.id !== note.claim) groups.push('spare');
  return groups;
}

/** This device's picture of the folder. It is the cursor of every pull. */
export class KnownFiles {
  readonly byPath = new Map<string, KnownFile>();
  /** Files that were not found, with the number of listings in a row that lacked each. */
  readonly absent = new Map<string, number>();
  private readonly groups = new Map<string, Set<string>>();
  private readonly unsaved = new Set<string>();

  put(file: KnownFile, { saved = false } = {}): void {
    this.drop(file.path);
    this.byPath.set(file.path, file);
    for (const group of groupsOf(file)) {
      this.groups.set(group, (this.groups.get(group) ?? new Set<string>()).add(file.path));
    }
    if (saved) this.unsaved.delete(file.path);
  }

  drop(path: string): void {
    const file = this.byPath.get(path);
    for (const group of file ? groupsOf(file) : []) {
      const paths = this.groups.get(group);
      if (paths?.delete(path) && paths.size === 0) this.groups.delete(group);
    }
    this.byPath.delete(path);
    this.absent.delete(path);
    this.unsaved.add(path);
  }

  ofNote = (id: string) => this.group(`note ${id}`) as KnownNoteFile[];
  claiming = (id: string) => this.group(`claim ${id}`) as KnownNoteFile[];
  withSpareIds = () => this.group('spare') as KnownNoteFile[];
  versionsOf = (noteId: string) => this.group(`versions ${noteId}`);
  /** Those at this path, whatever its case. */
  named = (path: string) => this.group(`name ${pathKey(path)}`);
  logs = () => this.group('logs');
  skipped = () => this.group('skipped');

  /** The SQL that stores what changed. It goes in the transaction that holds the files' content. */
  takeWrite(): (db: Database) => Promise<void> {
    const paths = [...this.unsaved];
    this.unsaved.clear();
    const files = paths.flatMap((path) => this.byPath.get(path) ?? []);
    const dropped = paths.filter((path) => !this.byPath.has(path));
    return async (db) => {
      await writeKnownFiles(db, files);
      await forgetKnownFiles(db, dropped);
    };
  }

  private group(name: string): KnownFile[] {
    return [...(this.groups.get(name) ?? [])].flatMap((path) => this.byPath.get(path) ?? []);
  }
}
