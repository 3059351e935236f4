import { markRecordsSent, readDirtyRecords } from '../../db/repositories/recordRepository';
import { logNumber, logPath } from '../../sync/format/layout';
import { appendToLog, completeLines } from '../../sync/format/recordLog';
import { toBytes } from '../../sync/format/text';
import { commit, query, shouldGiveWay, succeeded, type Link } from './link';
import { logFacts } from './receiveRecords';

const BATCH_RECORDS = 2000;

/** The log to append to. One that is not as this device left it is closed, and the next begun. */
async function lastLog({ ws, files, remote }: Link) {
  const known = [...files.logs(), ...files.skipped()];
  const number = known.reduce((last, { path }) => Math.max(last, logNumber(ws.deviceId, path)), 0);
  const last = files.byPath.get(logPath(ws.deviceId, number));
  if (last?.log && !last.cause) {
    const [content] = await remote.folder.read([last.path]);
    const text = content instanceof Uint8Array ? completeLines(content) : null;
    if (text !== null && logFacts(text).hash === last.log.hash) {
      return { number, text, tag: last.tag };
    }
  }
  return { number: number + 1, text: '', tag: null };
}

/** Resolves to whether every record is in the folder. */
export async function sendRecords(link: Link): Promise<boolean> {
  for (;;) {
    const records = await query(link, (db) => readDirtyRecords(db, BATCH_RECORDS));
    if (records.length === 0) return true;
    const last = await lastLog(link);
    const logs = appendToLog(last.text, records)
      .map((text, index) => ({
        path: logPath(link.ws.deviceId, last.number + index),
        over: index === 0 ? last.tag : null,
        text,
      }))
      .filter(({ text }) => text !== last.text);

    // All at once, since most of a write is waiting for the disk.
    const pushes = logs.map((log) => link.remote.push([{ ...log, bytes: toBytes(log.text) }]));
    const outcomes = (await Promise.all(pushes)).flat();
    const written = logs.filter(({ path, text }, index) => {
      const outcome = outcomes[index];
      if (!succeeded(link, path, outcome) || !outcome) return false;
      link.files.put({ path, tag: outcome.tag, log: logFacts(text) });
      return true;
    });
    if (written.length < logs.length) return false;
    await commit(link, (db) => markRecordsSent(db, records));
    if (records.length < BATCH_RECORDS) return true;
    if (shouldGiveWay(link)) return false;
  }
}
