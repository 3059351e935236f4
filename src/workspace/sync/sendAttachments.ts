import {
  listDirtyAttachments,
  markAttachmentSent,
  readQueuedAttachment,
} from '../../db/repositories/outboxRepository';
import { query, succeeded, type Link } from './link';

/** Resolves to whether every attachment's file is as it should be. */
export async function sendAttachments(link: Link): Promise<boolean> {
  const { remote } = link;
  let allSent = true;
  for (const path of await query(link, listDirtyAttachments)) {
    const bytes = await query(link, (db) => readQueuedAttachment(db, path));
    // The name holds a fresh id, so whatever is there is an earlier try at the same file.
    const [existing] = await remote.folder.stat([path]);
    const [outcome] = await remote.push([{ path, bytes, over: existing?.tag ?? null }]);
    if (succeeded(link, path, outcome)) {
      // The device's own folder is left behind when cloud storage is turned on.
      const keep = bytes !== null && remote.folder.kind === 'device';
      await query(link, (db) => markAttachmentSent(db, path, { removed: bytes === null, keep }));
    } else {
      allSent = false;
    }
  }
  return allSent;
}
