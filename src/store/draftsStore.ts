import { create } from 'zustand';
import * as drafts from '../workspace/notes/drafts';
import type { Draft } from '../workspace/workspace';
import { showMessage } from './messages';
import { action, onChange, request, workspace } from './session';

const useDraftsStore = create<{ drafts: ReadonlyMap<string, Draft> }>(() => ({
  drafts: workspace.drafts,
}));

// The map changes in place; an empty update makes each editor look at its own draft again.
onChange(() => useDraftsStore.setState({}));

/** Undefined until `openDraft` has loaded the note. Changes from elsewhere arrive in its `text`. */
export const useDraft = (noteId: string) => useDraftsStore((state) => state.drafts.get(noteId));

export const openDraft = action(drafts.openDraft);
export const typeInDraft = request(drafts.typeInDraft);
export const saveDraft = request(drafts.saveDraft);

export const closeDraft = action(async (ws, noteId: string) => {
  await drafts.closeDraft(ws, noteId);
  // The editor that said so has gone.
  const draft = ws.drafts.get(noteId);
  if (draft?.error && draft.editors === 0) {
    showMessage(`“${ws.notes.get(noteId)?.title}” is not saved yet. ${draft.error}`);
  }
});
