import { preferences } from '../platform/preferences';
import { setTaskText } from '../workspace/board/taskActions';
import { reportFailure, workspace } from './session';

const STASH = 'unsaved-task-text';

interface StashedText {
  taskId: string;
  /** The task's text when this was typed. If it has changed since, that change is the newer. */
  was: string;
  text: string;
}

/** Sets a rewording aside until the returned function is called, in case the app ends first. */
export function stashTaskText(stashed: StashedText): () => void {
  preferences.setItem(STASH, JSON.stringify(stashed)).catch(reportFailure);
  return () => void preferences.removeItem(STASH).catch(reportFailure);
}

async function recover(): Promise<void> {
  const stash = await preferences.getItem(STASH);
  if (!stash) return;
  const { taskId, was, text }: StashedText = JSON.parse(stash);
  await workspace.ready;
  if (workspace.tasks.get(taskId)?.text === was) await setTaskText(workspace, taskId, text);
  await preferences.removeItem(STASH);
}

recover().catch((error) => workspace.status.loaded && reportFailure(error));
