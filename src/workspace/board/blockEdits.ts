import { followLine } from '../../domain/notes/followLine';
import { insertLines, removeLines } from '../../domain/tasks/editBody';
import { nestedLines } from '../../domain/tasks/parseTasks';
import type { Task } from '../../domain/tasks/task';
import { tasksOfNote } from '../cards';
import { editBodies, liveBodyOf, taskOnLine } from '../editNotes';
import { addVersion } from '../versions';
import type { Edit } from './history';

/** A task's line with its nested lines. */
interface Block {
  noteId: string;
  lineIndex: number;
  lines: string[];
  /** The body without the block, which `lineIndex` counts in. */
  rest: string;
  /** The tasks that its lines were, by their place in it. */
  tasks: ReadonlyMap<number, Task>;
}

const wordsOf = (lines: readonly string[]) => lines.map((line) => line.trimEnd()).join('\n');

/** Deletes a task with its nested lines. With `expected`, only if they still read like that. */
export function removeBlock(taskId: string, expected?: readonly string[]): Edit {
  return (tx) => {
    const task = tx.ws.tasks.get(taskId);
    if (!task) return null;
    const { noteId, lineIndex } = task;
    const body = liveBodyOf(tx, noteId);
    const count = 1 + nestedLines(body, lineIndex).count;
    const { body: rest, lines } = removeLines(body, lineIndex, count);
    if (expected && wordsOf(expected) !== wordsOf(lines)) return null;

    const inside = tasksOfNote(tx.ws, noteId).filter(
      (other) => other.lineIndex >= lineIndex && other.lineIndex < lineIndex + count,
    );
    const tasks = new Map(inside.map((other) => [other.lineIndex - lineIndex, other]));
    const onLine = taskOnLine(tx.ws, noteId);
    // Undo ends with the app, so the words are kept as a version too.
    if (!expected) addVersion(tx, noteId, body);
    editBodies(tx, [
      { noteId, body: rest, identify: (line) => onLine(line < lineIndex ? line : line + count) },
    ]);
    return insertBlock({ noteId, lineIndex, lines, rest, tasks });
  };
}

/** Puts a block into its note, wherever typing has moved its place since. */
export function insertBlock({ noteId, lineIndex, lines, rest, tasks }: Block): Edit {
  return (tx) => {
    const body = liveBodyOf(tx, noteId);
    const at = followLine(rest, body, lineIndex);
    const onLine = taskOnLine(tx.ws, noteId);
    const identify = (line: number) => {
      if (line < at) return onLine(line);
      if (line >= at + lines.length) return onLine(line - lines.length);
      const task = tasks.get(line - at);
      // If the line was typed again meanwhile, that one has the task, and this is a copy.
      return task && !tx.ws.tasks.has(task.id) ? task : undefined;
    };
    editBodies(tx, [{ noteId, body: insertLines(body, at, lines), identify }]);
    const first = taskOnLine(tx.ws, noteId)(at);
    return first ? removeBlock(first.id, lines) : () => null;
  };
}
