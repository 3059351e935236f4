import { create } from 'zustand';
import * as notices from '../workspace/sync/notices';
import { action, onChange, request, workspace, type Change } from './session';

/** Only those about notes that are here. */
export const useNoticesStore = create<notices.Notices>(() => ({ conflicts: [], comebacks: [] }));

const isPresent = (noteId: string) => workspace.notes.get(noteId)?.presence === 'present';

/** A conflict's version can arrive before its note does. */
let isAwaitingNote = false;

const refresh = action(async (ws) => {
  const { conflicts, comebacks } = await notices.readNotices(ws);
  isAwaitingNote = conflicts.some(({ noteId }) => !ws.notes.has(noteId));
  useNoticesStore.setState({
    conflicts: conflicts.filter(({ noteId }) => isPresent(noteId)),
    comebacks: comebacks.filter(isPresent),
  });
});

const mayChangeNotices = ({ loaded, versioned, recordKinds, notes }: Change) =>
  loaded ||
  versioned.size > 0 ||
  recordKinds.has('reviewed') ||
  notes.some(({ before, after }) =>
    before ? before.presence !== after?.presence : isAwaitingNote,
  );

onChange((change) => mayChangeNotices(change) && void refresh());
if (workspace.status.loaded) void refresh();

export const compareConflict = request(notices.compareConflict);
export const addBackFinds = action(notices.addBackFinds);
export const markReviewed = action(notices.markReviewed);

export const dismissComeback = action(async (ws, noteId: string) => {
  await notices.dismissComeback(ws, noteId);
  await refresh();
});
