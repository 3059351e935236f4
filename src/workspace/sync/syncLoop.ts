import { FolderError, type Folder } from '../../sync/folder';
import { createRemote } from '../../sync/remote';
import { stateAfter, SYNCING, type SyncState } from '../../sync/status';
import { subscribe } from '../change';
import type { Workspace } from '../workspace';
import { noteChange, noteHint, openLink, type Link } from './link';
import { syncRound } from './syncRound';

export interface SyncReport {
  state: SyncState;
  /** Set while many files are being read. */
  progress: { read: number; total: number } | null;
  skipped: readonly { name: string; cause: string }[];
}

export interface SyncLoop {
  /** Looks at the whole folder and writes what is waiting. Resolves when that round has ended. */
  syncNow(): Promise<void>;
  stop(): Promise<void>;
}

const FIRST_RETRY_MS = 250;
const LAST_RETRY_MS = 60_000;
/** A write that fails can itself change the folder, and must not set off the next try at once. */
const PAUSE_MS = 1000;
const FILES_WORTH_PROGRESS = 200;

/** Runs a round whenever there is a reason to, one at a time. At rest it has no timer. */
export function startSyncLoop(
  ws: Workspace,
  folder: Folder,
  onReport: (report: SyncReport) => void,
): SyncLoop {
  const remote = createRemote(folder, () => report());
  let link: Link | undefined;
  let running: Promise<void> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failure: SyncState | undefined;
  let tries = 0;
  let isAsked = false;
  let isBusy = true;
  let isStopped = false;

  function report(progress: SyncReport['progress'] = null): void {
    if (isStopped) return;
    const answer = remote.status();
    const state = failure ?? (isBusy && answer.status === 'synced' ? SYNCING : answer);
    const skipped = link?.files.skipped().map(({ path, cause = '' }) => ({ name: path, cause }));
    onReport({ state, progress, skipped: skipped ?? [] });
  }

  async function round(): Promise<boolean> {
    try {
      link ??= await openLink(ws, remote);
      const isDone = await syncRound(link, (read, total) => {
        isBusy = true;
        report(total > FILES_WORTH_PROGRESS ? { read, total } : null);
      });
      failure = undefined;
      return isDone;
    } catch (error) {
      failure = stateAfter(error);
      // The database may not hold what the link believes.
      if (!(error instanceof FolderError)) link = undefined;
      return false;
    }
  }

  async function runRounds(): Promise<void> {
    let isDone = false;
    while (isAsked && !isStopped) {
      isAsked = false;
      isDone = await round();
      if (failure) break;
    }
    running = undefined;
    isBusy = !isDone;
    tries = isDone ? 0 : tries + 1;
    if (!isDone) runAfter(isAsked ? PAUSE_MS : FIRST_RETRY_MS * 2 ** (tries - 1));
    report();
  }

  function runAfter(delay: number): void {
    clearTimeout(retry);
    if (!isStopped) retry = setTimeout(run, Math.min(delay, LAST_RETRY_MS));
  }

  function run(): Promise<void> {
    clearTimeout(retry);
    isAsked = true;
    return (running ??= Promise.resolve().then(runRounds));
  }

  function look(paths: readonly string[] | null): void {
    if (link && !noteHint(link, paths)) return;
    if (failure && paths && !running) runAfter(PAUSE_MS);
    else void run();
  }

  const stopWatching = folder.watch(look);
  const stopListening = subscribe(ws, (change) => {
    if (!link || !noteChange(link, change)) return;
    if (!isBusy) {
      isBusy = true;
      report();
    }
    void run();
  });
  void run();

  return {
    syncNow() {
      tries = 0;
      look(null);
      return run();
    },
    async stop() {
      isStopped = true;
      stopWatching();
      stopListening();
      clearTimeout(retry);
      await running;
    },
  };
}
