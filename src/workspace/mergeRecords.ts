import { readRecords, writeReceivedRecords } from '../db/repositories/recordRepository';
import { writeTasks } from '../db/repositories/taskRepository';
import { noteIdOfCard } from '../domain/board/placement';
import { beats, newestRecords } from '../domain/records/newest';
import type { StoredRecord } from '../domain/records/recordSchema';
import { putTask, tasksOfNote } from './cards';
import { recordsOf } from './records';
import { runTransaction } from './transact';
import type { Transaction } from './transaction';
import { enqueue, type Workspace } from './workspace';

function adopt(tx: Transaction, winners: readonly StoredRecord[]): void {
  const { ws, journal } = tx;
  const cards = new Map<string, StoredRecord<'card'>>();
  for (const record of winners) {
    if (record.kind === 'card') cards.set(record.key, record);
    else journal.set(recordsOf(ws, record.kind), record.key, record.value);
  }
  for (const noteId of new Set([...cards.keys()].map(noteIdOfCard))) {
    for (const task of tasksOfNote(ws, noteId)) {
      const record = cards.get(task.cardKey);
      if (record?.value) putTask(tx, { ...task, card: record.value, cardStamp: record.stamp });
    }
  }
  // A line that comes back after a cut or a delete must find its card where it now is.
  const vanished = [...cards].flatMap(([key, { value, stamp }]) => {
    const entry = ws.vanished.get(key);
    if (!entry || !value) return [];
    const task = { ...entry.task, card: value, cardStamp: stamp };
    journal.set(ws.vanished, key, { ...entry, task });
    return { task, vanishedAt: entry.at };
  });
  tx.writes.push((db) => writeReceivedRecords(db, winners));
  tx.writes.push((db) => writeTasks(db, vanished));
}

/** Takes in records from the folder, keeping those that beat ours. `also` joins the transaction. */
export function mergeRecords(
  ws: Workspace,
  incoming: readonly StoredRecord[],
  also?: (tx: Transaction) => void,
): Promise<void> {
  const options = { background: true };
  return enqueue(
    ws,
    async (db) => {
      const theirs = newestRecords(incoming);
      const ours = newestRecords(await readRecords(db, [...theirs.values()]));
      const winners = [...theirs].flatMap(([name, record]) =>
        beats(record, ours.get(name)) ? record : [],
      );
      const work = (tx: Transaction) => {
        adopt(tx, winners);
        also?.(tx);
      };
      await runTransaction(ws, db, [], work, options);
    },
    options,
  );
}
