import type { AccessibilityActionEvent } from 'react-native';
import type { BoardCard } from '../../../domain/board/boardCard';
import type { Stages } from '../../../domain/board/stages';
import { openNote } from '../../../navigation/navigationRef';
import { idsActingWith } from '../../../store/boardSelectionStore';
import { moveToStage, moveToward, toggleCards } from '../cardCommands';

/** On a phone a screen reader meets a card as one element, with these actions. */
export function readerActions({ task, stageId }: BoardCard, stages: Stages, openMenu: () => void) {
  const ids = () => idsActingWith(task.id);
  const actions = [
    { name: 'tick', label: task.done ? 'Untick' : 'Tick', run: () => toggleCards(ids()) },
    ...stages
      .filter(({ id }) => id !== stageId)
      .map(({ id, name }) => ({
        name: `move:${id}`,
        label: `Move to ${name}`,
        run: () => moveToStage(ids(), id, { lead: task.id, follow: 'focus' }),
      })),
    { name: 'up', label: 'Move up', run: () => moveToward(task.id, 'up') },
    { name: 'down', label: 'Move down', run: () => moveToward(task.id, 'down') },
    {
      name: 'note',
      label: 'Open note',
      run: () => openNote(task.noteId, { line: task.lineIndex }),
    },
    { name: 'menu', label: 'More actions', run: openMenu },
  ];
  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      void actions.find(({ name }) => name === nativeEvent.actionName)?.run(),
  };
}
