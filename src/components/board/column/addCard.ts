import { isFiltering, NO_FILTER } from '../../../domain/board/boardFilter';
import { keysHiding } from '../../../domain/board/hiddenSources';
import { addTask, setHidden, type NewTask } from '../../../store/boardActions';
import { afterMoves, changeFilter, useBoardStore } from '../../../store/boardStore';
import { showMessage } from '../../../store/messages';
import { useNotesStore } from '../../../store/notesStore';
import { revealCard } from '../reveal';

/** Takes away whatever keeps a card off the board, and goes to it. */
async function uncover(taskId: string, noteId: string): Promise<void> {
  const note = useNotesStore.getState().notes.get(noteId);
  const hidden = new Set(useBoardStore.getState().hiddenKeys);
  for (const key of note ? keysHiding(note, hidden) : []) await setHidden(key, false);
  if (revealCard(taskId)) return;
  changeFilter(NO_FILTER);
  revealCard(taskId);
}

/** Adds to the note being filtered on, or else to today's. Rejects with the reason if it cannot. */
export async function addCard(task: Omit<NewTask, 'noteId'>): Promise<void> {
  const { filter } = useBoardStore.getState();
  const added = await afterMoves(() => addTask({ ...task, noteId: filter.noteId }));
  if (revealCard(added.taskId)) return;
  const why = isFiltering(filter) ? 'The filter hides it.' : 'That note is hidden from the board.';
  showMessage(`${added.label}. ${why}`, {
    label: 'Show',
    run: () => void uncover(added.taskId, added.noteId),
  });
}
