import { appendPoint, editLines, insertLines, newTaskLine } from '../tasks/editBody';
import { withDone } from '../tasks/editLine';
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

/** The body with the finds on these lines of the version: ticks in place, tasks at the end. */
export function addBack(version: string, body: string, lines: ReadonlySet<number>): string {
  const ticks = new Map<number, (line: string) => string>();
  const added: string[] = [];
  for (const { lineIndex, openLine, text, dueDate, done } of foundOnlyIn(version, body)) {
    if (!lines.has(lineIndex)) continue;
    if (openLine === null) added.push(newTaskLine(text, dueDate, done));
    else ticks.set(openLine, (line) => withDone(line, true));
  }
  const ticked = editLines(body, ticks);
  return added.length > 0 ? insertLines(ticked, appendPoint(ticked), added) : ticked;
}
