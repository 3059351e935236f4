import { readBodies } from '../../db/repositories/noteRepository';
import { fingerprint } from '../../domain/fingerprint';
import type { Note } from '../../domain/notes/note';
import { folderOf, pathKey } from '../../sync/format/fileNames';
import { writeNoteFile } from '../../sync/format/noteFile';
import type { FileChange } from '../../sync/push';
import { putNote } from '../saveNotes';
import { transact } from '../transact';
import type { NoteFacts } from './knownFiles';
import { BACKGROUND, query, succeeded, type Link } from './link';
import { targetOf } from './noteTarget';
import { byStanding, holds, homeOf, isReadable } from './ownership';
import { knownNoteAt } from './registerNoteFile';
import { tidyFiles } from './tidyFiles';

const BATCH_NOTES = 20;

type NoteWrite = FileChange & { note: Note; facts: NoteFacts };

async function planWrite(link: Link, note: Note, body: string, reserved: Set<string>) {
  const { id, title, seen } = note;
  const deleted = note.presence === 'deleted';
  const former = homeOf(link.files, id) ?? link.files.ofNote(id).sort(byStanding)[0];
  const frame = former?.note.frame ?? {};
  const header = { id, title, created: note.createdAt, updated: note.updatedAt };
  const state = { font: note.fontFamily, deleted, by: note.editedBy, seen };
  const bytes = writeNoteFile({ ...header, ...state }, body, frame);
  const target = await targetOf(link, note, bytes, reserved);
  reserved.add(pathKey(target.path));
  const facts: NoteFacts = {
    kind: deleted ? 'trash' : 'whole',
    claim: id,
    id,
    title,
    named: true,
    seen,
    hash: fingerprint(body),
    frame,
    addedAt: link.ws.now(),
  };
  return { ...target, bytes, note, facts };
}

function isThere(link: Link, { path, note, facts }: NoteWrite): boolean {
  if (link.files.byPath.get(path)?.note?.id !== note.id) return false;
  const file = knownNoteAt(link, path);
  return isReadable(link.files, file) && holds(file, note, facts.hash);
}

async function sendBatch(link: Link, ids: readonly string[]): Promise<number> {
  const { ws, files, pending } = link;
  // Taken in the queue, so that only what the database holds is ever written.
  const { notes, bodies } = await query(link, async (db) => {
    const dirty = ids.flatMap((id) => ws.notes.get(id) ?? []).filter((note) => note.dirty);
    for (const id of ids) pending.delete(id);
    return {
      notes: dirty,
      bodies: await readBodies(
        db,
        dirty.map(({ id }) => id),
      ),
    };
  });

  const reserved = new Set<string>();
  const plans: NoteWrite[] = [];
  for (const note of notes) {
    const body = bodies.get(note.id);
    if (body === undefined) throw new Error(`The text of “${note.title}” could not be loaded.`);
    plans.push(await planWrite(link, note, body, reserved));
  }
  const writes = plans.filter((plan) => !isThere(link, plan));
  const outcomes = await link.remote.push(writes);
  const failed = new Set<string>();
  writes.forEach(({ path, note, facts }, index) => {
    const outcome = outcomes[index];
    if (succeeded(link, path, outcome) && outcome)
      files.put({ path, tag: outcome.tag, note: facts });
    else failed.add(note.id);
  });

  const written = new Map(plans.map(({ note, path }) => [note.id, path]));
  for (const id of ids) {
    if (!failed.has(id) && !(await tidyFiles(link, id, written.get(id)))) failed.add(id);
  }
  for (const id of failed) pending.add(id);

  await transact(
    ws,
    [],
    (tx) => {
      for (const { note: sent, path } of plans) {
        const note = ws.notes.get(sent.id);
        if (failed.has(sent.id) || note?.seen !== sent.seen) continue;
        const folder = note.presence === 'present' ? folderOf(path) : note.folder;
        putNote(tx, { ...note, folder, dirty: false });
      }
      tx.writes.push(files.takeWrite());
    },
    BACKGROUND,
  );
  return ids.length - failed.size;
}

export async function sendNotes(link: Link): Promise<void> {
  const ids = [...link.pending];
  for (let start = 0; start < ids.length; start += BATCH_NOTES) {
    const batch = ids.slice(start, start + BATCH_NOTES);
    try {
      // When a whole batch fails, the fault is the folder's and the rest would fare no better.
      if ((await sendBatch(link, batch)) === 0 && link.failure) return;
    } catch (error) {
      for (const id of batch) link.pending.add(id);
      throw error;
    }
  }
}
