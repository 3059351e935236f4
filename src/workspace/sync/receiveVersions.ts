import { Refusal } from '../../domain/refusal';
import { readVersionFile } from '../../sync/format/versionFile';
import type { Arrival } from '../../sync/pull';
import { transact } from '../transact';
import { versionIdOf } from '../versions';
import { BACKGROUND, type Link } from './link';
import { bytesOf } from './registerNoteFile';

export function receiveVersions(link: Link, arrivals: readonly Arrival[]): Promise<void> {
  const versions = arrivals.flatMap((arrival) => {
    const bytes = bytesOf(link, arrival);
    if (!bytes) return [];
    const { path, tag } = arrival.entry;
    try {
      const version = readVersionFile(bytes);
      link.files.put({ path, tag, versionOf: version.noteId });
      return { ...version, id: versionIdOf(version.noteId, version.body), dirty: false };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      link.files.put({ path, tag, cause: error.message });
      return [];
    }
  });
  return transact(
    link.ws,
    [],
    (tx) => {
      tx.versions.push(...versions);
      tx.writes.push(link.files.takeWrite());
    },
    BACKGROUND,
  );
}
