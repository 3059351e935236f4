import { appendPoint, editLines, insertLines, newTaskLine } from '../tasks/editBody';
import { withDone } from '../tasks/editLine';
import { splitLines } from '../tasks/lines';
import { nestedUnder } from '../tasks/parseTasks';
import { scanTasks } from '../tasks/scanNote';
import type { TaskLine } from '../tasks/task';

/** A task, or only its tick, that a version has and the note lacks. */
export interface Find extends TaskLine {
  /** The note's open line that the tick belongs on, or null when the whole task is missing. */
  openLine: number | null;
}

/** Texts must be equal to pair: a task that was reworded is better offered than passed over. */
export function foundOnlyIn(version: string, body: string): Find[] {
  const unpaired = new Map<string, TaskLine[]>();
  const keyOf = (text: string, done: boolean) => `${Number(done)}${text}`;
  for (const task of scanTasks(body).reverse()) {
    const key = keyOf(task.text, task.done);
    const same = unpaired.get(key);
    if (same) same.push(task);
    else unpaired.set(key, [task]);
  }
  const take = (text: string, done: boolean) => unpaired.get(keyOf(text, done))?.pop();

  return scanTasks(version)
    .filter((task) => !take(task.text, task.done))
    .flatMap((task): Find[] => {
      const flipped = take(task.text, !task.done);
      return flipped?.done ? [] : [{ ...task, openLine: flipped?.lineIndex ?? null }];
    });
}

/** A task's nested lines as they go under a top-level task, less the sub-tasks in `omitted`. */
function linesUnder(lines: readonly string[], lineIndex: number, omitted: ReadonlySet<number>) {
  const { count, childText } = nestedUnder(lines, lineIndex);
  const nested = splitLines(childText);
  const kept = new Map<number, string>();
  for (let offset = 0; offset < count; offset++) {
    const at = lineIndex + 1 + offset;
    if (omitted.has(at)) offset += nestedUnder(lines, at).count;
    else kept.set(at, nested[offset] ? `  ${nested[offset]}` : '');
  }
  return kept;
}

/**
 * The body with the finds on these lines of the version: ticks in place, and tasks at the end with
 * their nested lines. A sub-task that the note still has is not added again.
 */
export function addBack(version: string, body: string, chosen: ReadonlySet<number>): string {
  const finds = foundOnlyIn(version, body);
  const inNote = new Set(scanTasks(version).map(({ lineIndex }) => lineIndex));
  for (const { lineIndex, openLine } of finds) if (openLine === null) inNote.delete(lineIndex);

  const lines = splitLines(version);
  const ticks = new Map<number, (line: string) => string>();
  const blocks: string[][] = [];
  const brought = new Set<number>();
  for (const { lineIndex, openLine, text, dueDate, done } of finds) {
    if (!chosen.has(lineIndex) || brought.has(lineIndex)) continue;
    if (openLine !== null) {
      ticks.set(openLine, (line) => withDone(line, true));
      continue;
    }
    const nested = linesUnder(lines, lineIndex, inNote);
    for (const at of nested.keys()) brought.add(at);
    blocks.push([newTaskLine(text, dueDate, done), ...nested.values()]);
  }
  const ticked = editLines(body, ticks);
  return blocks.length > 0 ? insertLines(ticked, appendPoint(ticked), blocks.flat()) : ticked;
}
