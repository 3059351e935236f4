import { Refusal } from '../../domain/refusal';
import { tasksById } from '../cards';
import { transact } from '../transact';
import type { Transaction } from '../transaction';
import type { Workspace } from '../workspace';

/** Makes a change and returns the edit that reverses it, or null if there was nothing to change. */
export type Edit = (tx: Transaction) => Edit | null;

export interface UndoStep {
  label: string;
  edit: Edit;
  /** Tasks can move between notes, so their notes are looked up again when the step is run. */
  taskIds: readonly string[];
  noteIds: readonly string[];
}

const KEPT_STEPS = 100;

/** Runs edits in order; the reverse runs their reverses backwards. */
export function inOrder(edits: readonly Edit[]): Edit {
  return (tx) => {
    const reverses = edits.flatMap((edit) => edit(tx) ?? []);
    return reverses.length > 0 ? inOrder(reverses.reverse()) : null;
  };
}

export function notesOfTasks(ws: Workspace, taskIds: readonly string[]): string[] {
  return tasksById(ws, taskIds).map((task) => task.noteId);
}

/** Runs an edit and keeps its reverse under `label`, if it changed anything. */
function runStep(tx: Transaction, label: string, edit: Edit): UndoStep | null {
  const reverse = edit(tx);
  if (!reverse) return null;
  const taskIds = [...tx.journal.originalsOf(tx.ws.tasks).keys()];
  return { label, edit: reverse, taskIds, noteIds: [...tx.newBodies.keys()] };
}

/** Runs a board action so that it can be undone. Resolves to its label, or null if it did nothing. */
export async function undoable(
  ws: Workspace,
  noteIds: () => Iterable<string>,
  plan: (tx: Transaction) => { label: string; edit: Edit },
): Promise<string | null> {
  const step = await transact(ws, noteIds, (tx) => {
    const { label, edit } = plan(tx);
    const step = runStep(tx, label, edit);
    if (step) {
      tx.onWritten.push(() => {
        ws.history.undo = [...ws.history.undo.slice(1 - KEPT_STEPS), step];
        ws.history.redo = [];
      });
    }
    return step;
  });
  return step && step.label;
}

async function replay(ws: Workspace, from: 'undo' | 'redo', to: 'undo' | 'redo') {
  const noteIds = () => {
    const step = ws.history[from].at(-1);
    return step ? [...step.noteIds, ...notesOfTasks(ws, step.taskIds)] : [];
  };
  const { step, reverse } = await transact(ws, noteIds, (tx) => {
    const step = ws.history[from].at(-1);
    if (!step) throw new Refusal(`There is nothing to ${from}.`);
    const reverse = runStep(tx, step.label, step.edit);
    tx.onWritten.push(() => {
      ws.history[from].pop();
      if (reverse) ws.history[to].push(reverse);
    });
    return { step, reverse };
  });
  if (!reverse) throw new Refusal(`Could not ${from} “${step.label}”: it has been changed since.`);
  return step.label;
}

/** Reverses the last board action and nothing else. Resolves to that action's label. */
export const undo = (ws: Workspace) => replay(ws, 'undo', 'redo');

export const redo = (ws: Workspace) => replay(ws, 'redo', 'undo');
