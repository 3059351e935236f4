import { useState } from 'react';
import type { Note } from '../domain/notes/note';
import { listNotes } from '../domain/notes/noteList';
import { useNotesStore } from '../store/notesStore';
import { useScreenActive } from './useScreenActive';

/** The notes, newest first. A covered screen keeps its old list, so that saves do not pay for it. */
export function useNoteList(): Note[] {
  const active = useScreenActive();
  const revision = useNotesStore((state) => (active ? state.revision : null));
  const read = () => ({ revision, notes: listNotes(useNotesStore.getState().notes) });
  const [list, setList] = useState(read);
  if (revision !== null && revision !== list.revision) setList(read());
  return list.notes;
}
