import PQueue from 'p-queue';
import type { Folder } from '../../src/sync/folder';
import { roleOf } from '../../src/sync/format/layout';
import { completeLines, readLog } from '../../src/sync/format/recordLog';
import { folderCache } from './folderCache';
import { boardRecords, placeTasks } from './storedBoard';
import { distinctNotes, toStoredNote } from './storedNotes';

/** Runs `derive` again only when it is given other objects. */
function memoize<A extends object[], R>(derive: (...inputs: A) => R) {
  let last: { inputs: A; result: R } | undefined;
  return (...inputs: A) => {
    if (!last?.inputs.every((input, i) => input === inputs[i])) {
      last = { inputs, result: derive(...inputs) };
    }
    return last.result;
  };
}

/** The folder's notes and board as they are at each call. It never writes. */
export function openLibrary(folder: Folder) {
  const cache = folderCache(folder);
  const noteFiles = cache.reader((path) => roleOf(path) === 'note', toStoredNote);
  const logFiles = cache.reader(
    (path) => roleOf(path) === 'log',
    (bytes) => readLog(completeLines(bytes)).records,
  );
  const notesOf = memoize(distinctNotes);
  const recordsOf = memoize(boardRecords);
  const tasksOf = memoize(placeTasks);

  const queue = new PQueue({ concurrency: 1 });
  const inTurn =
    <T>(work: () => Promise<T>) =>
    () =>
      queue.add(work, { throwOnTimeout: true });

  async function notes() {
    await cache.refresh();
    const { values, skipped } = await noteFiles();
    return { notes: notesOf(values), skipped };
  }

  async function board() {
    const current = await notes();
    const records = recordsOf((await logFiles()).values);
    return { stages: records.stages, tasks: tasksOf(current.notes, records) };
  }

  return { notes: inTurn(notes), board: inTurn(board) };
}

export type Library = ReturnType<typeof openLibrary>;
