import { cardAt, compareCards, placeOf } from '../../domain/board/placement';
import { ranksBetween, type Rank } from '../../domain/board/rank';
import { lastStage } from '../../domain/board/stages';
import { Refusal } from '../../domain/refusal';
import type { Task } from '../../domain/tasks/task';
import { requireTasks, stagesOf, tasksById } from '../cards';
import type { Transaction } from '../transaction';
import type { Workspace } from '../workspace';
import { undoable } from './history';
import { placeCards, type Placing } from './lineEdits';

/** Neighbours are task ids in the column's whole manual order. With neither, the bottom. */
export interface Destination {
  stageId: string;
  /** The card that ends up just above. Without one, a move with `before` goes to the top. */
  after?: string | null;
  /** The card that ends up just below. */
  before?: string | null;
}

interface Gap {
  above: Rank | null;
  below: Rank | null;
  /** Cards that have to move down, because their rank leaves no room above them. */
  displaced: Task[];
}

export function cardsInStage(ws: Workspace, stageId: string): Task[] {
  const stages = stagesOf(ws);
  return [...ws.tasks.values()]
    .filter((task) => placeOf(task, stages).stageId === stageId)
    .sort((a, b) => compareCards(a, b, stages));
}

function gapAt(ws: Workspace, { stageId, after, before }: Destination, moving: Set<string>): Gap {
  const bottom = { above: ws.rankRange.highest, below: null, displaced: [] };
  if (!before) return bottom;
  if (!after) return { above: null, below: ws.rankRange.lowest, displaced: [] };

  const stages = stagesOf(ws);
  const rankOf = (task: Task | undefined) => {
    const place = task && placeOf(task, stages);
    return place?.stageId === stageId ? place.rank : null;
  };
  const above = rankOf(ws.tasks.get(after));
  const below = rankOf(ws.tasks.get(before));
  if (above !== null && below !== null && above < below) return { above, below, displaced: [] };

  // A neighbour has just left, or two devices gave two cards one rank. Only then is the column read.
  const column = cardsInStage(ws, stageId).filter((task) => !moving.has(task.id));
  const index =
    column.findIndex((task) => task.id === after) + 1 ||
    column.findIndex((task) => task.id === before);
  if (index < 0) return bottom;
  const floor = rankOf(column[index - 1]);
  const displaced = column.slice(index).filter((task) => rankOf(task) === floor);
  return { above: floor, below: rankOf(column[index + displaced.length]), displaced };
}

/** The placings that put `tasks`, in order, at the destination, each with the box that it gets. */
export function placingsAt(
  { ws, now }: Transaction,
  tasks: readonly Task[],
  to: Destination,
  boxOf: (task: Task) => boolean,
): Placing[] {
  const stages = stagesOf(ws);
  const { above, below, displaced } = gapAt(ws, to, new Set(tasks.map((task) => task.id)));
  const all = [...tasks, ...displaced];
  const ranks = ranksBetween(above, below, all.length);
  return all.map((task, index) => {
    const done = boxOf(task);
    const card = cardAt(task, { stageId: to.stageId, rank: ranks[index] ?? '' }, done, now, stages);
    return { taskId: task.id, wasDone: task.done, done, card };
  });
}

export function requireStage(ws: Workspace, stageId: string) {
  const stage = stagesOf(ws).find(({ id }) => id === stageId);
  if (!stage) throw new Refusal('That stage is no longer on the board.');
  return stage;
}

/** Entering the last stage ticks a card and entering any other unticks it; a reorder does neither. */
export function moveCards(ws: Workspace, taskIds: readonly string[], to: Destination) {
  const boxRule = () => {
    const stages = stagesOf(ws);
    const completes = to.stageId === lastStage(stages).id;
    return (task: Task) => (placeOf(task, stages).stageId === to.stageId ? task.done : completes);
  };
  const notesToEdit = () => {
    const boxOf = boxRule();
    return tasksById(ws, taskIds).flatMap((task) => (boxOf(task) === task.done ? [] : task.noteId));
  };
  return undoable(ws, notesToEdit, (tx) => {
    const { name } = requireStage(ws, to.stageId);
    const tasks = requireTasks(ws, taskIds);
    return {
      label: tasks.length === 1 ? `Moved to ${name}` : `Moved ${tasks.length} cards to ${name}`,
      edit: placeCards(placingsAt(tx, tasks, to, boxRule())),
    };
  });
}
