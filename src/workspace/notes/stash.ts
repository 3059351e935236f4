import { scanWithinLimits } from '../../domain/notes/noteLimits';
import { messageOf } from '../../domain/refusal';
import { editBodies, liveBodyOf } from '../editNotes';
import { isTouched } from '../liveText';
import { transact } from '../transact';
import { addVersion } from '../versions';
import type { Workspace } from '../workspace';

/** Typing that was set aside because the app might end before the database had it. */
export interface StashedDraft {
  noteId: string;
  text: string;
  /** Any edit that is stamped later than this came after the typing. */
  at: number;
}

/** With `writing`, drafts that look saved are included, as their write may still be under way. */
export function stashDrafts(ws: Workspace, { writing }: { writing: boolean }): StashedDraft[] {
  return [...ws.drafts]
    .filter(([, draft]) => isTouched(draft) || (writing && draft.typed))
    .map(([noteId, { text }]) => ({
      noteId,
      text,
      at: Math.max(ws.now(), ws.notes.get(noteId)?.updatedAt ?? 0),
    }));
}

/** Puts stashed typing back at launch. Whichever text does not end up as the body is a version. */
export function replayStash(ws: Workspace, stash: readonly StashedDraft[]): Promise<void> {
  const noteIds = stash.map(({ noteId }) => noteId);
  return transact(ws, noteIds, (tx) => {
    for (const { noteId, text, at } of stash) {
      const note = ws.notes.get(noteId);
      if (!note) continue;
      const saved = liveBodyOf(tx, noteId);
      if (saved === text) continue;
      try {
        scanWithinLimits(text);
      } catch (error) {
        const editors = ws.drafts.get(noteId)?.editors ?? 0;
        ws.drafts.set(noteId, { text, saved, error: messageOf(error), typed: true, editors });
        continue;
      }
      if (note.updatedAt > at) {
        addVersion(tx, noteId, text, 'conflict');
      } else {
        addVersion(tx, noteId, saved);
        editBodies(tx, [{ noteId, body: text }]);
      }
    }
  });
}
