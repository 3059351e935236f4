import type { Task } from '../domain/tasks/task';
import { addSubtask } from '../workspace/board/addTasks';
import { setTaskText } from '../workspace/board/taskActions';
import { tasksOfNote } from '../workspace/cards';
import { reportFailure, workspace } from './session';
import { keepUnsentText, readUnsentTexts, reportUnsaved } from './unsentText';

/** Where one of a task's fields keeps its unsent text. */
export const taskFieldKey = (field: 'text' | 'subtask' | 'instructions', taskId: string) =>
  `task/${field}/${taskId}`;

/** True when the app ended after saving the sub-task, but before forgetting its text. */
const hasSubtask = ({ id, noteId }: Task, text: string) =>
  tasksOfNote(workspace, noteId).some((each) => each.parentId === id && each.text === text.trim());

/** A task that was cut may yet be pasted. */
const mayReturn = (taskId: string) =>
  [...workspace.vanished.values()].some(({ task }) => task.id === taskId);

async function save(field: string | undefined, taskId: string, text: string): Promise<unknown> {
  if (field === 'text') return setTaskText(workspace, taskId, text);
  const task = workspace.tasks.get(taskId);
  if (field === 'subtask' && !(task && hasSubtask(task, text))) {
    return addSubtask(workspace, taskId, text);
  }
}

/** Saves what closing task detail would have saved. Instructions stay for as long as their task. */
async function recover(): Promise<void> {
  const texts = await readUnsentTexts();
  await workspace.ready;
  for (const [key, text] of texts) {
    const [subject, field, taskId = ''] = key.split('/');
    if (subject !== 'task') continue;
    if (field === 'instructions' && (workspace.tasks.has(taskId) || mayReturn(taskId))) continue;
    if (text.trim()) await save(field, taskId, text).catch((error) => reportUnsaved(error, text));
    keepUnsentText(key, '');
  }
}

recover().catch((error) => workspace.status.loaded && reportFailure(error));
