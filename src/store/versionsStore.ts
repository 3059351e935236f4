import * as history from '../workspace/notes/history';
import { onChange, request } from './session';

export const versionsOf = request(history.versionsOf);
export const readVersion = request(history.readVersion);
export const restoreVersion = request(history.restoreVersion);

export function onNewVersion(noteId: string, listener: () => void): () => void {
  return onChange(({ versioned }) => versioned.has(noteId) && listener());
}
