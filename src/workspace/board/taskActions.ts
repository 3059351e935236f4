import { cardAfterTick } from '../../domain/board/placement';
import { ranksBetween } from '../../domain/board/rank';
import { counted } from '../../domain/counted';
import type { Day } from '../../domain/dates/day';
import { withDueDate, withText } from '../../domain/tasks/editLine';
import { nestedLines } from '../../domain/tasks/parseTasks';
import { requireTask, requireTasks, stagesOf } from '../cards';
import { liveBodyOf } from '../editNotes';
import { transact } from '../transact';
import type { Workspace } from '../workspace';
import { removeBlock } from './blockEdits';
import { notesOfTasks, undoable } from './history';
import { changeLines, placeCards } from './lineEdits';

/** Ticking moves cards to the top of the last stage; unticking returns them to where they were. */
export function setTasksDone(ws: Workspace, taskIds: readonly string[], done: boolean) {
  return undoable(
    ws,
    () => notesOfTasks(ws, taskIds),
    (tx) => {
      const tasks = requireTasks(ws, taskIds).filter((task) => task.done !== done);
      const stages = stagesOf(ws);
      const top = ranksBetween(null, ws.rankRange.lowest, tasks.length);
      const placings = tasks.map((task, index) => ({
        taskId: task.id,
        wasDone: task.done,
        done,
        card: cardAfterTick(task, done, () => top[index] ?? '', tx.now, stages),
      }));
      const label = `${done ? 'Completed' : 'Reopened'} ${tasks.length === 1 ? 'task' : counted(tasks.length, 'task')}`;
      return { label, edit: placeCards(placings) };
    },
  );
}

export function setTasksDue(ws: Workspace, taskIds: readonly string[], dueDate: Day | null) {
  return undoable(
    ws,
    () => notesOfTasks(ws, taskIds),
    () => {
      const tasks = requireTasks(ws, taskIds);
      const rewrite = (line: string) => withDueDate(line, dueDate);
      const subject = tasks.length === 1 ? '' : ` of ${counted(tasks.length, 'task')}`;
      return {
        label: `${dueDate ? 'Set' : 'Cleared'} the due date${subject}`,
        edit: changeLines(
          new Map(tasks.map((task) => [task.id, rewrite])),
          (line, now, before, after) =>
            now.dueDate === after.dueDate ? withDueDate(line, before.dueDate) : line,
        ),
      };
    },
  );
}

export function setTaskText(ws: Workspace, taskId: string, text: string) {
  return undoable(
    ws,
    () => notesOfTasks(ws, [taskId]),
    () => {
      const unchanged = requireTask(ws, taskId).text === text;
      const rewrite = (line: string) => (unchanged ? line : withText(line, text));
      return { label: 'Edited task', edit: changeLines(new Map([[taskId, rewrite]])) };
    },
  );
}

/** Removes the task's line and its nested lines from its note. */
export function deleteTask(ws: Workspace, taskId: string) {
  return undoable(
    ws,
    () => notesOfTasks(ws, [taskId]),
    () => ({ label: 'Deleted task', edit: removeBlock(requireTask(ws, taskId).id) }),
  );
}

/** The lines nested under a task in its note's live text. */
export function readNestedLines(ws: Workspace, taskId: string) {
  return transact(
    ws,
    () => notesOfTasks(ws, [taskId]),
    (tx) => {
      const task = requireTask(ws, taskId);
      return nestedLines(liveBodyOf(tx, task.noteId), task.lineIndex);
    },
  );
}
