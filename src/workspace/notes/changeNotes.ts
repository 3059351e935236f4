import { mayLinkTo } from '../../domain/links/linkTarget';
import { rewriteLinks } from '../../domain/links/wikiLinks';
import { titleKey } from '../../domain/notes/title';
import { Refusal } from '../../domain/refusal';
import { editBodies, editFields, liveBodyOf, requireNote, taskOnLine } from '../editNotes';
import { transact } from '../transact';
import type { Workspace } from '../workspace';
import { claimTitle } from './createNotes';

/** The notes whose links lead to this one. Of notes that share a title, links go to the first. */
function linkersOf(ws: Workspace, noteId: string): string[] {
  const key = titleKey(requireNote(ws, noteId).title);
  if (ws.titles.get(key)?.[0] !== noteId) return [];
  const ids: string[] = [];
  for (const note of ws.notes.values()) {
    if (note.presence === 'present' && mayLinkTo(note.links, key)) ids.push(note.id);
  }
  return ids;
}

/** Renames a note and rewrites every link to it, in one transaction. */
export function renameNote(ws: Workspace, noteId: string, typed: string): Promise<void> {
  return transact(
    ws,
    () => [noteId, ...linkersOf(ws, noteId)],
    (tx) => {
      const note = requireNote(ws, noteId);
      if (typed.trim() === note.title) return;
      if (note.dailyDate) throw new Refusal('A daily note’s title is its date.');
      const title = claimTitle(ws, typed, noteId);
      const edits = linkersOf(ws, noteId).map((id) => ({
        noteId: id,
        body: rewriteLinks(liveBodyOf(tx, id), note.title, title, (key) => ws.titles.has(key)),
        identify: taskOnLine(ws, id),
      }));
      editBodies(tx, edits, { keepUpdatedAt: true });
      editFields(tx, noteId, { title });
    },
  );
}

export function setNoteFont(ws: Workspace, noteId: string, fontFamily: string | null) {
  return transact(ws, [noteId], (tx) => editFields(tx, noteId, { fontFamily }));
}

/** Its tasks go with it. The body is kept, and its file moves to the folder's trash. */
export function deleteNote(ws: Workspace, noteId: string): Promise<void> {
  return transact(ws, [noteId], (tx) => editFields(tx, noteId, { presence: 'deleted' }));
}

/** Brings back a deleted or missing note, with its cards where they were. */
export function restoreNote(ws: Workspace, noteId: string): Promise<void> {
  return transact(ws, [noteId], (tx) => editFields(tx, noteId, { presence: 'present' }), {
    withCards: true,
  });
}
