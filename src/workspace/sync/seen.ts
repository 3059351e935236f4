import type { NoteFields, Seen } from '../../domain/notes/note';

/** Stands in `editedBy` while a note's text is as another program left it. */
export const OUTSIDE = '';

/** Such a note follows its file, and is never written back: the file may be half arrived. */
export const isOutside = (note: NoteFields) => note.editedBy === OUTSIDE;

/** A daily note that was only opened. It has no file. */
export const isUntouched = (note: NoteFields) =>
  !isOutside(note) && Object.keys(note.seen).length === 0;

const countOf = (seen: Seen, device: string) =>
  Object.hasOwn(seen, device) ? (seen[device] ?? 0) : 0;

/** Whether `seen` holds every edit that `other` does. */
export function includes(seen: Seen, other: Seen): boolean {
  return Object.entries(other).every(([device, count]) => countOf(seen, device) >= count);
}

export const isSameSeen = (a: Seen, b: Seen) => includes(a, b) && includes(b, a);

export const editCount = (seen: Seen) => Object.values(seen).reduce((sum, count) => sum + count, 0);

export function union(a: Seen, b: Seen): Seen {
  const raised = Object.entries(b).filter(([device, count]) => count > countOf(a, device));
  return raised.length > 0 ? { ...a, ...Object.fromEntries(raised) } : a;
}

/** Makes the note this device's own edit, at the time that it has, so that its file is written. */
export function vouchFor(note: NoteFields, device: string): NoteFields {
  const seen = { ...note.seen, [device]: countOf(note.seen, device) + 1 };
  return { ...note, seen, editedBy: device, dirty: true };
}
