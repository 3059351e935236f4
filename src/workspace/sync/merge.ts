import { compareText } from '../../domain/board/rank';
import type { NoteFields, NoteVersion } from '../../domain/notes/note';

/** One side's state of a note. */
export interface Copy {
  note: NoteFields;
  body: string;
}

export interface Merged extends Copy {
  /** The text that gave way, to be kept as a version. */
  displaced?: Copy & { reason: NoteVersion['reason'] };
  /** A delete lost to an edit that it had not seen. */
  cameBack?: boolean;
}

export const isDeleted = ({ note }: Copy) => note.presence === 'deleted';

export function isNewer(a: Copy, b: Copy): boolean {
  const order =
    a.note.updatedAt - b.note.updatedAt ||
    compareText(a.note.editedBy, b.note.editedBy) ||
    compareText(a.body, b.body);
  return order > 0;
}

export function displacing(winner: Copy, loser: Copy, reason: NoteVersion['reason']): Merged {
  return winner.body === loser.body ? winner : { ...winner, displaced: { ...loser, reason } };
}

export const withFields = (copy: Copy, fields: Partial<NoteFields>): Copy => ({
  note: { ...copy.note, ...fields },
  body: copy.body,
});
