import { create } from 'zustand';
import { compareText } from '../domain/board/rank';
import type { Day } from '../domain/dates/day';
import type { Note } from '../domain/notes/note';
import type { Task } from '../domain/tasks/task';
import { preferences } from '../platform/preferences';
import { reportFailure, workspace } from './session';

export type TodosMode = 'list' | 'board';

const MODE = 'todos-mode';

/** The mode is null until the remembered one has been read. */
export const useTodosStore = create<{ mode: TodosMode | null }>(() => ({ mode: null }));

void preferences
  .getItem(MODE)
  .catch(reportFailure)
  .then((saved) => {
    useTodosStore.setState(({ mode }) => ({ mode: mode ?? (saved === 'board' ? saved : 'list') }));
  });

/** Shows a mode for this run only, as an address does. */
export function showMode(mode: TodosMode): void {
  useTodosStore.setState({ mode });
}

export function chooseMode(mode: TodosMode): void {
  showMode(mode);
  preferences.setItem(MODE, mode).catch(reportFailure);
}

/** Newest note first and in line order, so that editing a note moves no row. */
function tasksOf(noteIds: Iterable<string>): Task[] {
  const notes: Note[] = [];
  for (const id of noteIds) {
    const note = workspace.notes.get(id);
    if (note) notes.push(note);
  }
  notes.sort((a, b) => b.createdAt - a.createdAt || compareText(a.title, b.title));
  const tasks: Task[] = [];
  for (const note of notes) {
    for (const id of workspace.taskIdsByNote.get(note.id) ?? []) {
      const task = workspace.tasks.get(id);
      if (task) tasks.push(task);
    }
  }
  return tasks;
}

export const allTasks = () => tasksOf(workspace.taskIdsByNote.keys());

/** The open tasks that are due on a day or before it, in the order of `allTasks`. */
export function tasksDueBy(day: Day): Task[] {
  const isDue = ({ done, dueDate }: Task) => !done && dueDate !== null && dueDate <= day;
  const noteIds = new Set<string>();
  workspace.tasks.forEach((task) => isDue(task) && noteIds.add(task.noteId));
  return tasksOf(noteIds).filter(isDue);
}
