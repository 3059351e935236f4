import type { Note } from '../notes/note';
import { fold } from '../search/fold';
import type { Task } from '../tasks/task';
import { keysHiding, type HiddenKeys } from './hiddenSources';
import { placeOf } from './placement';
import type { Rank } from './rank';
import type { Stages } from './stages';

/** A task with everything that the board needs to sort, filter and draw it. */
export interface BoardCard {
  task: Task;
  stageId: string;
  rank: Rank;
  /** Folded and hidden cards are not drawn, but they keep their place in the order. */
  display: 'card' | 'folded' | 'hidden';
  noteTitle: string;
  parentText: string | null;
  subTasks: number;
  subTasksDone: number;
  /** The sub-tasks folded into this card. */
  inside: readonly Task[];
  /** What the text filter looks through: the card's own text and that of the tasks inside. */
  searchText: string;
}

export interface CardRules {
  stages: Stages;
  hidden: HiddenKeys;
  foldSubTasks: boolean;
}

const NOTHING: readonly Task[] = [];

/** The cards of one note. `tasks` are in line order, so a parent comes before its sub-tasks. */
export function cardsOfNote(
  note: Pick<Note, 'id' | 'title' | 'folder'>,
  tasks: readonly Task[],
  rules: CardRules,
): BoardCard[] {
  const display = keysHiding(note, rules.hidden).length > 0 ? 'hidden' : 'card';
  /** Each task's card, and the drawn card that stands for it. */
  const seen = new Map<string, { card: BoardCard; host: BoardCard }>();

  return tasks.map((task) => {
    const { stageId, rank } = placeOf(task, rules.stages);
    const parent = task.parentId === null ? undefined : seen.get(task.parentId);
    const card: BoardCard = {
      task,
      stageId,
      rank,
      display,
      noteTitle: note.title,
      parentText: parent?.card.task.text ?? null,
      subTasks: 0,
      subTasksDone: 0,
      inside: NOTHING,
      searchText: fold(task.text),
    };
    let host = card;
    if (parent) {
      parent.card.subTasks += 1;
      if (task.done) parent.card.subTasksDone += 1;
      const folds = rules.foldSubTasks && (task.done || stageId === parent.host.stageId);
      if (folds && display === 'card') host = foldInto(parent.host, card);
    }
    seen.set(task.id, { card, host });
    return card;
  });
}

function foldInto(host: BoardCard, card: BoardCard): BoardCard {
  card.display = 'folded';
  if (host.inside === NOTHING) host.inside = [];
  (host.inside as Task[]).push(card.task);
  host.searchText += `\n${card.searchText}`;
  return host;
}

/** True when nothing differs, so that the old object can be kept and its card is not drawn again. */
export function isSameCard(a: BoardCard, b: BoardCard): boolean {
  return (
    a.task === b.task &&
    a.stageId === b.stageId &&
    a.display === b.display &&
    a.noteTitle === b.noteTitle &&
    a.parentText === b.parentText &&
    a.subTasks === b.subTasks &&
    a.subTasksDone === b.subTasksDone &&
    a.inside.length === b.inside.length &&
    a.inside.every((task, index) => task === b.inside[index])
  );
}
