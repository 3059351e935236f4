import { markAllUnsent } from '../../db/repositories/outboxRepository';
import { fingerprint } from '../../domain/fingerprint';
import { logNumber } from '../../sync/format/layout';
import { completeLines, readLog } from '../../sync/format/recordLog';
import type { Arrival } from '../../sync/pull';
import { mergeRecords } from '../mergeRecords';
import type { Link } from './link';
import { bytesOf } from './registerNoteFile';
import { followSharedClaim } from './strippedFiles';

export const logFacts = (text: string) => ({ length: text.length, hash: fingerprint(text) });

export function receiveRecords(link: Link, arrivals: readonly Arrival[]): Promise<void> {
  const { ws, files } = link;
  let lostOwn = false;
  const records = arrivals.flatMap((arrival) => {
    const bytes = bytesOf(link, arrival);
    if (!bytes) return [];
    const { path, tag } = arrival.entry;
    const text = completeLines(bytes);
    const before = files.byPath.get(path)?.log;
    // A log only grows, so one of ours that starts differently was cut short by a crash.
    if (before) lostOwn ||= fingerprint(text.slice(0, before.length)) !== before.hash;
    const { records, fault } = readLog(text);
    const log = logNumber(ws.deviceId, path) > 0 ? logFacts(text) : undefined;
    files.put({ path, tag, log, cause: fault });
    return records;
  });
  return mergeRecords(ws, records, (tx) => {
    for (const { kind, key } of records) if (kind === 'stripped') followSharedClaim(link, key);
    tx.writes.push(files.takeWrite());
    if (lostOwn) tx.writes.push(markAllUnsent);
  });
}
