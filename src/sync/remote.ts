import type { Folder } from './folder';
import { pull, type Cursor, type Pulled } from './pull';
import { push, type FileChange, type Outcome } from './push';
import { OFFLINE, stateAfter, stateAtRest, type SyncState } from './status';

/** Sync's whole view of the notes folder, the same over every adapter. */
export interface Remote {
  readonly folder: Folder;
  pull(since: Cursor, only?: string[]): Promise<Pulled>;
  push(changes: readonly FileChange[]): Promise<Outcome[]>;
  /** How the folder answered last, or is answering now. */
  status(): SyncState;
}

const SLOW_MS = 15_000;

/** `onSlow` is called when a call has taken so long that the status now reads offline. */
export function createRemote(folder: Folder, onSlow?: () => void): Remote {
  let state = stateAtRest(folder);

  async function watched<T>(call: Promise<T>): Promise<T> {
    const timer = setTimeout(() => {
      state = OFFLINE;
      onSlow?.();
    }, SLOW_MS);
    try {
      const result = await call;
      state = stateAtRest(folder);
      return result;
    } catch (error) {
      state = stateAfter(error);
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    folder,
    async pull(since, only) {
      const pulled = await watched(pull(folder, since, only));
      const batches = pulled.batches.map(({ role, read }) => ({
        role,
        read: () => watched(read()),
      }));
      return { ...pulled, batches };
    },
    push: async (changes) => (changes.length > 0 ? watched(push(folder, changes)) : []),
    status: () => state,
  };
}
