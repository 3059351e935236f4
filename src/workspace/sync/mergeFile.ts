import type { NoteFields } from '../../domain/notes/note';
import { dayOfNote, folderOf, titleFromPath } from '../../sync/format/fileNames';
import type { Header } from '../../sync/format/headerSchema';
import type { KnownNoteFile } from './knownFiles';
import type { Link } from './link';
import { isDeleted, withFields, type Copy, type Merged } from './merge';
import { mergeIntact } from './mergeIntact';
import { mergeOutside } from './mergeOutside';
import { homeOf, isIntact, isTrash } from './ownership';
import type { ReadNote } from './registerNoteFile';
import { includes, isSameSeen, OUTSIDE } from './seen';

function fieldsOf(known: KnownNoteFile, read: ReadNote, header: Header | null, ours?: Copy) {
  const { id } = known.note;
  const { modifiedAt } = read.entry;
  const fields: NoteFields = {
    id,
    title: header?.title ?? titleFromPath(known.path),
    fontFamily: header?.font ?? null,
    dailyDate: dayOfNote(id),
    folder: isTrash(known) ? (ours?.note.folder ?? '') : folderOf(known.path),
    createdAt: header?.created ?? Math.round(modifiedAt),
    updatedAt: Math.round(modifiedAt),
    presence: isTrash(known) ? 'deleted' : 'present',
    seen: header?.seen ?? {},
    editedBy: OUTSIDE,
    dirty: false,
  };
  if (!header) return fields;
  if (isIntact(known)) return { ...fields, updatedAt: header.updated, editedBy: header.by };
  // A short body may lack the end of the edits that its header counts, so we have not seen them.
  const mayBeCut = read.file.body.length < header.length;
  if (!mayBeCut || includes(ours?.note.seen ?? {}, header.seen)) return fields;
  return { ...fields, seen: {}, updatedAt: header.updated };
}

/** Whether another program's text was merged before, and has only been touched or moved since. */
function isRepeat({ files }: Link, { note, path }: KnownNoteFile, { before }: ReadNote): boolean {
  const others = files.ofNote(note.id).flatMap((file) => (file.path === path ? [] : file.note));
  return [...others, ...(before?.id === note.id ? [before] : [])].some(
    ({ kind, hash, seen, ousted }) =>
      !ousted && kind === note.kind && hash === note.hash && isSameSeen(seen, note.seen),
  );
}

/** What a note becomes once one of its files has been read. */
export function mergeFile(
  link: Link,
  known: KnownNoteFile,
  read: ReadNote,
  ours: Copy | undefined,
  isTyping: boolean,
): Merged {
  const { id, claim } = known.note;
  const header = id === claim ? read.file.header : null;
  const theirs = { note: fieldsOf(known, read, header, ours), body: read.file.body };
  if (!ours) return theirs;
  // Typing that is still under way is later than any file, whatever the other clock says.
  const isOvertaken = isTyping && theirs.note.updatedAt >= ours.note.updatedAt;
  const held = isOvertaken ? withFields(ours, { updatedAt: theirs.note.updatedAt + 1 }) : ours;

  const device = link.ws.deviceId;
  const hasReturned = held.note.presence === 'missing' && !isTrash(known);
  let merged: Merged;
  if (isIntact(known)) {
    const home = homeOf(link.files, id);
    const homeSeen = home?.path === known.path ? undefined : home?.note.seen;
    merged = mergeIntact(held, theirs, { device, homeSeen });
  } else if (isRepeat(link, known, read) && (held.note.dirty || !isDeleted(held))) {
    merged = held;
  } else {
    const before = read.before?.id === id ? read.before : undefined;
    merged = mergeOutside(held, theirs, { device, header, before });
  }
  return hasReturned ? { ...merged, ...withFields(merged, { presence: 'present' }) } : merged;
}
