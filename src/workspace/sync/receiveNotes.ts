import { addComebacks } from '../../db/repositories/noticeRepository';
import type { Arrival } from '../../sync/pull';
import { saveNotes } from '../saveNotes';
import { transact } from '../transact';
import { bodyOf, type Transaction } from '../transaction';
import { addVersion } from '../versions';
import { alignWithFiles } from './alignWithFiles';
import { readAgain, type Link } from './link';
import { withFields, type Copy } from './merge';
import { mergeFile } from './mergeFile';
import { carryOver } from './movedNotes';
import { byStanding, ownerOf } from './ownership';
import { knownNoteAt, registerNoteFile, type ReadNote } from './registerNoteFile';
import { reviewClaims } from './reviewClaims';
import { isOutside } from './seen';
import { shareClaim } from './strippedFiles';

function mergeAll(link: Link, tx: Transaction, reads: readonly ReadNote[]): void {
  const copies = new Map<string, Copy>();
  const copyOf = (id: string) => {
    const note = link.ws.notes.get(id);
    return copies.get(id) ?? (note && { note, body: bodyOf(tx, id) });
  };
  const comebacks: string[] = [];

  for (const read of reads) {
    const known = knownNoteAt(link, read.entry.path);
    const { id } = known.note;
    const { note, body, displaced, cameBack } = mergeFile(
      link,
      known,
      read,
      copyOf(id),
      tx.typed.has(id),
    );
    copies.set(id, { note, body });
    if (read.before) shareClaim(tx, known);
    if (cameBack) comebacks.push(id);
    if (displaced) {
      const savedAt = displaced.reason === 'conflict' ? displaced.note.updatedAt : tx.now;
      addVersion(tx, id, displaced.body, displaced.reason, savedAt);
    }
  }

  const heirs = new Map<string, string>();
  for (const { before, file, entry } of reads) {
    const heirId = knownNoteAt(link, entry.path).note.id;
    const left = before && before.id !== heirId && copyOf(before.id);
    if (!left) continue;
    // Its file now holds another note. One of the app's own is simply written again.
    const { id } = left.note;
    copies.set(id, left);
    const others = link.files.ofNote(id);
    for (const other of others) readAgain(link, other);
    if (others.length > 0 || !isOutside(left.note)) continue;
    if (file.body.startsWith(left.body)) {
      // It was only the start of that note, which takes over its cards and history.
      copies.set(id, withFields(left, { presence: 'deleted' }));
      heirs.set(id, heirId);
    } else {
      addVersion(tx, heirId, left.body);
      link.wantsListing = true;
    }
  }

  const saves = [...copies.values()].map((copy) => ({ ...copy, note: alignWithFiles(link, copy) }));
  saveNotes(
    tx,
    saves.filter(({ note }) => !isOutside(note)),
    'device',
  );
  saveNotes(
    tx,
    saves.filter(({ note }) => isOutside(note)),
    'outside',
  );
  for (const [fromId, toId] of heirs) carryOver(tx, fromId, toId);
  tx.writes.push(link.files.takeWrite(), (db) => addComebacks(db, comebacks));
}

/** Takes in one batch of note files, in one transaction with the record of having read them. */
export function receiveNotes(link: Link, arrivals: readonly Arrival[]): Promise<void> {
  const { files } = link;
  const reads = arrivals.flatMap((arrival) => registerNoteFile(link, arrival) ?? []);
  const at = (read: ReadNote) => knownNoteAt(link, read.entry.path);
  for (const file of reads.map(at)) {
    const id = ownerOf(files, file);
    if (id !== file.note.id) files.put({ ...file, note: { ...file.note, id } });
  }
  const ids = reads.flatMap((read) => [at(read).note.id, read.before?.id ?? []].flat());
  // A note's home goes first, so that its copies are weighed against it.
  const isShared = reads.some((read) => files.ofNote(at(read).note.id).length > 1);
  if (isShared) reads.sort((a, b) => byStanding(at(a), at(b)));
  reviewClaims(link, ids);
  return transact(link.ws, ids, (tx) => mergeAll(link, tx, reads), {
    background: true,
    withCards: true,
  });
}
