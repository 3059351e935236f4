import * as adding from '../workspace/board/addTasks';
import * as history from '../workspace/board/history';
import * as moving from '../workspace/board/moveCards';
import * as recordEdits from '../workspace/board/recordEdits';
import * as tasks from '../workspace/board/taskActions';
import type { Workspace } from '../workspace/workspace';
import { showMessage } from './messages';
import { action, request } from './session';

export type { NewTask } from '../workspace/board/addTasks';

export const undo = action(async (ws) => {
  showMessage(`Undone: ${await history.undo(ws)}`, { label: 'Redo', run: () => void redo() });
});

export const redo = action(async (ws) => {
  offerUndo(await history.redo(ws));
});

/** Says what the last action did, with Undo. Call it again to say it in other words. */
export function offerUndo(label: string): void {
  showMessage(label, { label: 'Undo', run: () => void undo() });
}

/** Adds the undo snackbar to a board action. It resolves to the label, or null if nothing changed. */
export function withUndo<Args extends unknown[]>(
  run: (ws: Workspace, ...args: Args) => Promise<string | null>,
) {
  return async (ws: Workspace, ...args: Args) => {
    const label = await run(ws, ...args);
    if (label) offerUndo(label);
    return label;
  };
}

export const moveCards = action(withUndo(moving.moveCards));
export const setTasksDone = action(withUndo(tasks.setTasksDone));
export const setTasksDue = action(withUndo(tasks.setTasksDue));
export const deleteTask = action(withUndo(tasks.deleteTask));
export const setHidden = action(withUndo(recordEdits.setHidden));

// These come from forms, which show a refusal in place and keep what was typed.
export const setTaskText = request(withUndo(tasks.setTaskText));
export const addSubtask = request(withUndo(adding.addSubtask));
export const addTask = request(async (ws, task: adding.NewTask) => {
  const added = await adding.addTask(ws, task);
  offerUndo(added.label);
  return added;
});

export const readNestedLines = request(tasks.readNestedLines);
