import { isTouched } from '../workspace/liveText';
import { workspace } from './session';

const PAUSE_MS = 10 * 60 * 1000;

/** Whether the user has typed in this open note in the last few minutes. */
export function isBeingWritten(noteId: string): boolean {
  const draft = workspace.drafts.get(noteId);
  const savedAt = workspace.notes.get(noteId)?.updatedAt ?? 0;
  if (!draft?.typed) return false;
  return isTouched(draft) || workspace.now() - savedAt < PAUSE_MS;
}
