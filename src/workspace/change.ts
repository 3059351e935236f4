import type { Note } from '../domain/notes/note';
import type { Task } from '../domain/tasks/task';
import type { ResidentKind, Workspace, WorkspaceStatus } from './workspace';

/** Something added has no `before`; something removed has no `after`. */
export interface Delta<T> {
  before: T | undefined;
  after: T | undefined;
}

/** The one event that stores are fed by. An empty one means that only drafts or the status changed. */
export interface Change {
  /** The workspace has just loaded: read everything, as there are no deltas. */
  loaded: boolean;
  notes: readonly Delta<Note>[];
  tasks: readonly Delta<Task>[];
  recordKinds: ReadonlySet<ResidentKind>;
  /** The new body of each note whose body changed. */
  bodies: ReadonlyMap<string, string>;
  /** The notes that gained a version. */
  versioned: ReadonlySet<string>;
}

const NOTHING: Change = {
  loaded: false,
  notes: [],
  tasks: [],
  recordKinds: new Set(),
  bodies: new Map(),
  versioned: new Set(),
};

export function emit(ws: Workspace, change: Partial<Change> = {}): void {
  const whole = { ...NOTHING, ...change };
  for (const listener of ws.listeners) listener(whole);
}

export function subscribe(ws: Workspace, listener: (change: Change) => void): () => void {
  ws.listeners.add(listener);
  return () => ws.listeners.delete(listener);
}

export function setStatus(ws: Workspace, status: Partial<WorkspaceStatus>): void {
  ws.status = { ...ws.status, ...status };
  emit(ws);
}
