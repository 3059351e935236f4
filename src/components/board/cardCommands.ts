import { moveWords } from '../../domain/board/boardWords';
import { cardsAmong, positionOf } from '../../domain/board/columns';
import { landingToward, type Direction } from '../../domain/board/keyMoves';
import type { Landing } from '../../domain/board/landing';
import { announce } from '../../platform/announce';
import { haptics } from '../../platform/haptics';
import { offerUndo, readNestedLines, setTasksDone } from '../../store/boardActions';
import { idsActingWith } from '../../store/boardSelectionStore';
import { afterMoves, landCards, useBoardStore } from '../../store/boardStore';
import { showMessage } from '../../store/messages';
import { reportFailure } from '../../store/session';
import { openPanel } from './panels';
import { revealCard } from './reveal';

interface MoveOptions {
  /** The card that the user took hold of; the first one by default. */
  lead?: string;
  /** Whether the view, or the focus too, goes along with it. */
  follow?: 'no' | 'scroll' | 'focus';
}

const columnsNow = () => useBoardStore.getState().columns;
const BY_DATE = 'is ordered by due date. Change the date to move a card in it.';

export function moveTo(
  ids: ReadonlySet<string>,
  landing: Landing,
  options: MoveOptions = {},
): void {
  const cards = cardsAmong(columnsNow(), ids);
  const { lead = cards[0]?.task.id ?? '', follow = 'scroll' } = options;
  const saved = landCards(cards, landing);
  const position = positionOf(columnsNow(), lead);
  if (!position) return;
  const { column } = position;
  if (follow !== 'no') revealCard(lead, { focus: follow === 'focus' });
  if (!saved) {
    if (column.stage.order === 'due') showMessage(`${column.stage.name} ${BY_DATE}`);
    else announce('Not moved');
    return;
  }
  const words = moveWords(position, cards.length);
  // Screen readers read the snackbar out.
  void saved.then((label) => label && offerUndo(words));
}

/** Cards join the end of a stage, but the top of the last one, as ticked cards do. */
export function moveToStage(
  ids: ReadonlySet<string>,
  stageId: string,
  options?: MoveOptions,
): void {
  const columns = columnsNow();
  const arriving = cardsAmong(columns, ids).filter((card) => card.stageId !== stageId);
  if (arriving.length === 0) return announce('Not moved');
  const spot = columns.at(-1)?.stage.id === stageId ? 'top' : 'bottom';
  moveTo(new Set(arriving.map((card) => card.task.id)), { stageId, spot }, options);
}

/** One step, by keyboard or screen reader. */
export function moveToward(taskId: string, direction: Direction): void {
  const from = positionOf(columnsNow(), taskId);
  const ids = idsActingWith(taskId);
  const landing = from && landingToward(columnsNow(), from, ids, direction);
  if (landing) moveTo(ids, landing, { lead: taskId, follow: 'focus' });
  else announce(`Cannot move further ${direction}`);
}

/** Ticks the cards, or unticks them if they all are ticked. */
export function toggleCards(ids: ReadonlySet<string>): Promise<unknown> {
  haptics.tick();
  return afterMoves(async () => {
    const tasks = cardsAmong(columnsNow(), ids).map((card) => card.task);
    if (tasks.length === 0) return;
    await setTasksDone(
      tasks.map((task) => task.id),
      tasks.some((task) => !task.done),
    );
  });
}

export function askToDelete(taskId: string): void {
  readNestedLines(taskId).then(
    ({ count }) => openPanel({ kind: 'delete', taskId, nestedLines: count }),
    reportFailure,
  );
}
