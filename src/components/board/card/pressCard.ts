import type { GestureResponderEvent } from 'react-native';
import { idsInRange } from '../../../domain/board/selection';
import * as selection from '../../../store/boardSelectionStore';
import { useBoardStore } from '../../../store/boardStore';
import { showDetail } from '../panels';

type Modifiers = Partial<Pick<MouseEvent, 'shiftKey' | 'ctrlKey' | 'metaKey'>>;

/** The card of the last click, which a Shift click selects from. */
let lastPressed: string | null = null;

export function pressCard(taskId: string, event?: GestureResponderEvent): void {
  const { shiftKey, ctrlKey, metaKey } = (event?.nativeEvent ?? {}) as Modifiers;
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
