import { idsInRange } from '../../../domain/board/selection';
import * as selection from '../../../store/boardSelectionStore';
import { useBoardStore } from '../../../store/boardStore';
import { showDetail } from '../panels';

export type Modifiers = Partial<Pick<MouseEvent, 'shiftKey' | 'ctrlKey' | 'metaKey'>>;

/** The card of the last click, which a Shift click selects from. */
let lastPressed: string | null = null;

export function pressCard(taskId: string, keys: Modifiers = {}): void {
  const { shiftKey, ctrlKey, metaKey } = keys;
  const { selected, selecting } = selection.useBoardSelection.getState();
  if (shiftKey && selected.size > 0) {
    selection.selectCards(idsInRange(useBoardStore.getState().columns, lastPressed, taskId));
  } else if (shiftKey || ctrlKey || metaKey || selecting) {
    selection.toggleSelected(taskId);
  } else {
    selection.clearSelection();
    showDetail(taskId);
  }
  lastPressed = taskId;
  selection.setCursor(taskId);
}
