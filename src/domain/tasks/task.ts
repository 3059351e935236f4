import type { Card } from '../board/cardSchema';
import type { Day } from '../dates/day';

/** A checkbox line, as the parser finds it. */
export interface TaskLine {
  /** Counted from 0. */
  lineIndex: number;
  /** The shown text, without the due date token. */
  text: string;
  done: boolean;
  dueDate: Day | null;
  /** The position, in the same list, of the nearest task that this one is nested under. */
  parentIndex: number | null;
}

/** A checkbox line that has an identity on this device and a card on the board. */
export interface Task extends Omit<TaskLine, 'parentIndex'> {
  /** Local to this device, since pairing depends on which versions of a note it has seen. */
  id: string;
  noteId: string;
  parentId: string | null;
  /** Names the card on every device. */
  cardKey: string;
  card: Card;
  /** The stamp of the record that `card` came from. */
  cardStamp: number;
}
