import { fingerprint } from '../fingerprint';
import type { Task } from '../tasks/task';
import type { Card, Place } from './cardSchema';
import { compareText, type Rank } from './rank';
import { lastStage, type Stages } from './stages';

type Placed = Pick<Task, 'card' | 'done'>;

/** The key of each task's card: the note, the text and which repeat of that text it is. */
export function cardKeysOf(noteId: string, lines: readonly { text: string }[]): string[] {
  const repeats = new Map<string, number>();
  return lines.map(({ text }) => {
    const digest = fingerprint(text);
    const repeat = repeats.get(digest) ?? 0;
    repeats.set(digest, repeat + 1);
    return `${noteId}/${digest}/${repeat}`;
  });
}

export function noteIdOfCard(cardKey: string): string {
  return cardKey.split('/').slice(0, -2).join('/');
}

/** Where a ticked card goes when it is unticked. */
function reopenedPlace(card: Card, stages: Stages): Place {
  const place = card.lastOpen ?? card;
  const usable =
    card.lastOpen !== null &&
    place.stageId !== lastStage(stages).id &&
    stages.some((stage) => stage.id === place.stageId);
  return { stageId: usable ? place.stageId : stages[0].id, rank: place.rank };
}

/** Where a task shows. The box wins when a card's record and its note disagree, as they do mid-sync. */
export function placeOf({ card, done }: Placed, stages: Stages): Place {
  if (card.done !== done) {
    return done ? { stageId: lastStage(stages).id, rank: card.rank } : reopenedPlace(card, stages);
  }
  if (stages.some((stage) => stage.id === card.stageId)) return card;
  return { stageId: stages[0].id, rank: card.rank };
}

/** The manual order within one column. */
export function compareCards(a: Task, b: Task, stages: Stages): number {
  return (
    compareText(placeOf(a, stages).rank, placeOf(b, stages).rank) ||
    compareText(a.cardKey, b.cardKey)
  );
}

/** The card of a task once it stands at `place` with its box set to `done`. */
export function cardAt(
  task: Placed,
  place: Place,
  done: boolean,
  at: number,
  stages: Stages,
): Card {
  const { stageId, rank } = place;
  if (!done) return { stageId, rank, done, completedAt: null, lastOpen: null };
  if (task.done && task.card.done) return { ...task.card, stageId, rank };
  const from = placeOf({ card: task.card, done: false }, stages);
  return {
    stageId,
    rank,
    done,
    completedAt: at,
    lastOpen: { stageId: from.stageId, rank: from.rank },
  };
}

/** The card of a task whose box was just flipped, anywhere but by a move. */
export function cardAfterTick(
  task: Placed,
  done: boolean,
  top: () => Rank,
  at: number,
  stages: Stages,
): Card {
  const place = done
    ? { stageId: lastStage(stages).id, rank: top() }
    : placeOf({ card: task.card, done }, stages);
  return cardAt(task, place, done, at, stages);
}

/** The card of a line that has never been seen. */
export function newCard(done: boolean, rank: Rank, at: number, stages: Stages): Card {
  const stage = done ? lastStage(stages) : stages[0];
  return { stageId: stage.id, rank, done, completedAt: done ? at : null, lastOpen: null };
}
