import { idFromPath, pathKey } from '../../sync/format/fileNames';
import { putRecord } from '../records';
import type { Transaction } from '../transaction';
import type { Workspace } from '../workspace';
import type { KnownNoteFile, NoteFacts } from './knownFiles';
import { readAgain, type Link } from './link';

const sharedClaim = (ws: Workspace, path: string) =>
  ws.records.stripped.get(pathKey(path)) ?? idFromPath(path);

/** The id that a file with no header asks for. One that has lost its header is still its note. */
export function claimOfPlainFile(ws: Workspace, path: string, before: NoteFacts | undefined) {
  return before && before.kind !== 'plain' && !before.twin ? before.id : sharedClaim(ws, path);
}

/** The file is never rewritten, so a record tells the devices that did not see its header. */
export function shareClaim(tx: Transaction, { path, note }: KnownNoteFile): void {
  if (note.kind !== 'plain' || note.claim === sharedClaim(tx.ws, path)) return;
  putRecord(tx, 'stripped', pathKey(path), note.claim);
}

/** For a record that arrived after its file, which was then taken for another note. */
export function followSharedClaim(link: Link, key: string): void {
  for (const file of link.files.named(key)) {
    const { path, note } = file;
    if (note?.kind === 'plain' && note.claim !== sharedClaim(link.ws, path)) readAgain(link, file);
  }
}
