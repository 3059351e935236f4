import { cardAfterTick, newCard } from '../domain/board/placement';
import type { Task } from '../domain/tasks/task';
import { bottomRank, stagesOf, topRank } from './cards';
import type { Origin } from './identifyTasks';
import { recordAction, recordSighting } from './records';
import type { Transaction } from './transaction';

type StampedCard = Pick<Task, 'card' | 'cardStamp'>;

interface Line {
  cardKey: string;
  done: boolean;
  /** The task that this line was before the save. */
  was: Task | undefined;
}

interface SaveContext {
  origin: Origin;
  changedAt: number;
  keysBefore: ReadonlySet<string>;
  keysNow: ReadonlySet<string>;
}

function storedCard(tx: Transaction, cardKey: string): StampedCard | undefined {
  const record = tx.storedCards.get(cardKey);
  return record?.value ? { card: record.value, cardStamp: record.stamp } : undefined;
}

function sighted(tx: Transaction, cardKey: string, stamped: StampedCard): StampedCard {
  recordSighting(tx, cardKey, stamped.card, stamped.cardStamp);
  return stamped;
}

function firstCard(tx: Transaction, { cardKey, done }: Line, context: SaveContext): StampedCard {
  // A copy typed above its original takes over the original's key, but must not take its card.
  // Another device has already written the records for that.
  const borrowedKey = context.origin !== 'device' && context.keysBefore.has(cardKey);
  const stored = borrowedKey ? undefined : storedCard(tx, cardKey);
  if (stored) return stored;
  const card = newCard(done, bottomRank(tx.ws), context.changedAt, stagesOf(tx.ws));
  // Minus the time: any move beats it, and among devices that see a new line the earliest wins.
  return sighted(tx, cardKey, { card, cardStamp: -tx.now });
}

function carriedCard(tx: Transaction, was: Task, cardKey: string, context: SaveContext) {
  const carried = { card: was.card, cardStamp: was.cardStamp };
  if (was.cardKey === cardKey) return carried;
  const stored = context.origin === 'local' ? undefined : storedCard(tx, cardKey);
  // If another line now has the old key, the card under it may already be that line's.
  const trusted = !context.keysNow.has(was.cardKey);
  if (stored && (stored.cardStamp >= was.cardStamp || !trusted)) return stored;
  return sighted(tx, cardKey, carried);
}

/** The card that a line has after a save, with the record written if it is new or has changed. */
export function cardForLine(tx: Transaction, line: Line, context: SaveContext): StampedCard {
  const { cardKey, done, was } = line;
  if (!was) return firstCard(tx, line, context);
  const stamped = carriedCard(tx, was, cardKey, context);
  if (was.done === done || stamped.card.done === done) return stamped;

  const before = { card: stamped.card, done: was.done };
  const card = cardAfterTick(
    before,
    done,
    () => topRank(tx.ws),
    context.changedAt,
    stagesOf(tx.ws),
  );
  if (context.origin === 'local')
    return { card, cardStamp: recordAction(tx, 'card', cardKey, card) };
  // Merely seeing a box change must never beat a real move that is still on its way.
  return sighted(tx, cardKey, { card, cardStamp: stamped.cardStamp + 1 });
}
