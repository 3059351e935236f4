import { markVersionsSent, readDirtyVersions } from '../../db/repositories/outboxRepository';
import { listVersions } from '../../db/repositories/versionRepository';
import { deviceFolder } from '../../sync/format/layout';
import { versionPath, writeVersionFile } from '../../sync/format/versionFile';
import { commit, query, shouldGiveWay, succeeded, type Link } from './link';

const BATCH_VERSIONS = 20;

/** Removes this device's files of the versions that have fallen to the cap. */
async function prune(link: Link, noteId: string): Promise<void> {
  const { ws, files } = link;
  const versions = await query(link, (db) => listVersions(db, noteId));
  const kept = new Set(versions.map((version) => versionPath(ws.deviceId, version)));
  const removals = files
    .versionsOf(noteId)
    .filter(({ path }) => path.startsWith(deviceFolder(ws.deviceId)) && !kept.has(path))
    .map(({ path, tag }) => ({ path, bytes: null, over: tag }));
  const outcomes = await link.remote.push(removals);
  removals.forEach(({ path }, index) => {
    if (succeeded(link, path, outcomes[index])) files.drop(path);
  });
}

/** Resolves to whether every version of these notes, or with null of all, is in the folder. */
export async function sendVersions(
  link: Link,
  noteIds: readonly string[] | null,
): Promise<boolean> {
  const { ws, files } = link;
  if (noteIds?.length === 0) return true;
  for (;;) {
    const versions = await query(link, (db) => readDirtyVersions(db, noteIds, BATCH_VERSIONS));
    if (versions.length === 0) return true;
    const writes = versions.flatMap((version) => {
      const path = versionPath(ws.deviceId, version);
      const known = files.absent.has(path) ? undefined : files.byPath.get(path);
      if (known?.versionOf) return [];
      const bytes = writeVersionFile({ ...version, title: ws.notes.get(version.noteId)?.title });
      return { path, bytes, over: known?.tag ?? null, version };
    });

    const outcomes = await link.remote.push(writes);
    const written = writes.filter(({ path, version }, index) => {
      const outcome = outcomes[index];
      if (!succeeded(link, path, outcome) || !outcome) return false;
      files.put({ path, tag: outcome.tag, versionOf: version.noteId });
      return true;
    });
    if (written.length < writes.length) return false;
    for (const noteId of new Set(versions.map((version) => version.noteId)))
      await prune(link, noteId);
    await commit(link, (db) => markVersionsSent(db, versions));
    if (versions.length < BATCH_VERSIONS) return true;
    if (!noteIds && shouldGiveWay(link)) return false;
  }
}
