import { scanWithinLimits } from '../../domain/notes/noteLimits';
import { Refusal } from '../../domain/refusal';
import { FolderError, type FolderEntry } from '../../sync/folder';
import { isNamedFor, notePath, titleFromPath } from '../../sync/format/fileNames';
import { roleOf } from '../../sync/format/layout';
import { isStub, readNoteFile, type NoteFile } from '../../sync/format/noteFile';
import type { Arrival } from '../../sync/pull';
import { NEVER_WHOLE, type KnownNoteFile, type NoteFacts } from './knownFiles';
import type { Link } from './link';
import { claimOfPlainFile } from './strippedFiles';

export interface ReadNote {
  entry: FolderEntry;
  file: NoteFile;
  before: NoteFacts | undefined;
}

/** The bytes of a file that could be read. Otherwise it is skipped, or left for the next round. */
export function bytesOf(link: Link, { entry, content }: Arrival): Uint8Array | null {
  if (!(content instanceof FolderError)) return content;
  const { path } = entry;
  if (content.fault === 'offline') link.failure ??= content;
  if (content.fault === 'offline' || content.fault === 'missing') link.wanted.add(path);
  else link.files.put({ ...link.files.byPath.get(path), path, tag: '', cause: content.message });
  return null;
}

/** What a new note's file would have held, if its first write may have stopped at this path. */
function firstWriteAt({ ws, pending }: Link, path: string): NoteFacts | undefined {
  for (const id of pending) {
    const note = ws.notes.get(id);
    if (!note || ![0, 1].some((n) => notePath(note.folder, note.title, id, n) === path)) continue;
    const names = { claim: id, id, title: note.title, named: true };
    return { kind: 'edited', ...names, seen: {}, hash: NEVER_WHOLE, frame: {}, addedAt: ws.now() };
  }
}

/** Enters a file that stops inside our header. An empty file is a note, unless it was to be ours. */
function registerStub(link: Link, { path, tag }: FolderEntry, bytes: Uint8Array): boolean {
  if (!isStub(bytes)) return false;
  const note = link.files.byPath.get(path)?.note ?? firstWriteAt(link, path);
  const wasToBeOurs = note && (note.kind !== 'plain' || link.pending.has(note.id));
  if (bytes.length <= '---\n'.length && !wasToBeOurs) return false;
  link.files.put({ path, tag, note, cause: 'It is empty, or has not fully arrived.', stub: true });
  return true;
}

function factsOf({ ws }: Link, path: string, file: NoteFile, before: NoteFacts | undefined) {
  const { header, hash, frame } = file;
  const inTrash = roleOf(path) === 'trash';
  const intact = file.whole && header?.deleted === inTrash;
  if (inTrash && !intact) return undefined;
  const claim = header?.id ?? claimOfPlainFile(ws, path, before);
  const facts: NoteFacts = {
    kind: !header ? 'plain' : !intact ? 'edited' : inTrash ? 'trash' : 'whole',
    claim,
    id: claim,
    title: header?.title ?? titleFromPath(path),
    named: !header || isNamedFor(path, header.title, claim),
    seen: header?.seen ?? {},
    hash,
    frame,
    addedAt: before?.addedAt ?? ws.now(),
  };
  return before?.twin && before.hash === hash ? { ...facts, twin: true } : facts;
}

/** Parses a file and enters it among the known files. Null if it is no note, or was skipped. */
export function registerNoteFile(link: Link, arrival: Arrival): ReadNote | null {
  const bytes = bytesOf(link, arrival);
  if (!bytes) return null;
  const { entry } = arrival;
  const { path, tag } = entry;
  const before = link.files.byPath.get(path)?.note;
  if (registerStub(link, entry, bytes)) return null;
  try {
    const file = readNoteFile(bytes);
    scanWithinLimits(file.body);
    const note = factsOf(link, path, file, before);
    link.files.put({ path, tag, note });
    return note ? { entry, file, before } : null;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // A note outlasts its file's bad state, unless it only came of a copy that was arriving in parts.
    const wasCopy = before?.kind === 'edited' && before.id !== before.claim;
    link.files.put({ path, tag, note: wasCopy ? undefined : before, cause: error.message });
    link.wantsListing ||= wasCopy;
    return null;
  }
}

export const knownNoteAt = ({ files }: Link, path: string) =>
  files.byPath.get(path) as KnownNoteFile;
