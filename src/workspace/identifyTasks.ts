import { cardKeysOf } from '../domain/board/placement';
import type { Note } from '../domain/notes/note';
import { pairTasks } from '../domain/tasks/pairTasks';
import type { Task, TaskLine } from '../domain/tasks/task';
import { cardForLine } from './cardForLine';
import { putTask, tasksOfNote, VANISHED_FOR_MS } from './cards';
import type { Transaction } from './transaction';

/** Who wrote the text: this device, the app on another device, or another program. */
export type Origin = 'local' | 'device' | 'outside';

/** The task that now stands on a line, or nothing for a new one. */
export type Identify = (lineIndex: number) => Task | undefined;

export interface ScannedNote {
  note: Note;
  lines: readonly TaskLine[];
  identify: Identify | undefined;
}

function pair({ lines, identify }: ScannedNote, before: readonly Task[]): (Task | undefined)[] {
  if (identify) return lines.map((line) => identify(line.lineIndex));
  return pairTasks(before, lines).map((index) => (index === null ? undefined : before[index]));
}

/** Finds the task that a line is, when it was cut, undone or restored in the last day. */
function vanishedFinder({ ws, now }: Transaction) {
  let keysByText: Map<string, string | null> | undefined;
  const recent = (cardKey: string) => {
    const entry = ws.vanished.get(cardKey);
    return entry && now - entry.at < VANISHED_FOR_MS ? entry.task : undefined;
  };
  return (line: TaskLine, cardKey: string): Task | undefined => {
    if (!keysByText) {
      keysByText = new Map();
      for (const key of ws.vanished.keys()) {
        const text = recent(key)?.text;
        // Null marks a text that several tasks had: there is no telling which one this is.
        if (text !== undefined) keysByText.set(text, keysByText.has(text) ? null : key);
      }
    }
    const onlyKey = keysByText.get(line.text);
    return recent(cardKey) ?? (onlyKey ? recent(onlyKey) : undefined);
  };
}

function isSameTask(a: Task, b: Task): boolean {
  return (Object.keys(a) as (keyof Task)[]).every((field) => a[field] === b[field]);
}

/** Gives each parsed line its task: the one that it was, or a new one. */
export function identifyTasks(
  tx: Transaction,
  notes: readonly ScannedNote[],
  origin: Origin,
): void {
  const { ws, journal } = tx;

  // All notes let go of their tasks first, so that a line can move between two notes in one save.
  const paired = notes.map((scanned) => {
    const before = tasksOfNote(ws, scanned.note.id);
    const previous = pair(scanned, before);
    const kept = new Set(previous.map((task) => task?.id));
    for (const task of before) {
      if (kept.has(task.id)) continue;
      journal.set(ws.tasks, task.id, undefined);
      journal.set(ws.vanished, task.cardKey, { task, at: tx.now });
    }
    return { ...scanned, before, previous };
  });

  const findVanished = vanishedFinder(tx);
  for (const { note, lines, before, previous, identify } of paired) {
    const cardKeys = cardKeysOf(note.id, lines);
    const context = {
      origin,
      changedAt: origin === 'local' ? tx.now : note.updatedAt,
      keysBefore: new Set(before.map((task) => task.cardKey)),
      keysNow: new Set(cardKeys),
    };
    const ids: string[] = [];
    lines.forEach((line, index) => {
      const cardKey = cardKeys[index] ?? '';
      const was = previous[index] ?? (identify ? undefined : findVanished(line, cardKey));
      if (was && ws.vanished.get(was.cardKey)?.task.id === was.id) {
        journal.set(ws.vanished, was.cardKey, undefined);
      }
      const task: Task = {
        id: was?.id ?? ws.makeId(),
        noteId: note.id,
        lineIndex: line.lineIndex,
        text: line.text,
        done: line.done,
        dueDate: line.dueDate,
        parentId: line.parentIndex === null ? null : (ids[line.parentIndex] ?? null),
        cardKey,
        ...cardForLine(tx, { cardKey, done: line.done, was }, context),
      };
      ids.push(task.id);
      const current = ws.tasks.get(task.id);
      if (!current || !isSameTask(current, task)) putTask(tx, task);
    });
    journal.set(ws.taskIdsByNote, note.id, ids.length > 0 ? ids : undefined);
  }
}
