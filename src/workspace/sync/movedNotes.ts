import { copyVersions } from '../../db/repositories/outboxRepository';
import { putTask, tasksOfNote } from '../cards';
import { putRecord, recordSighting } from '../records';
import type { Transaction } from '../transaction';
import type { KnownFiles, NoteFacts } from './knownFiles';

/** A file with no id of ours gets a new one when it moves. Finds the new id by the same text. */
export function findMoves(files: KnownFiles, gone: readonly NoteFacts[]): Map<string, string> {
  const hasOwnId = ({ kind, id, claim }: NoteFacts) => kind !== 'plain' && id === claim;
  const left = new Map<string, NoteFacts[]>();
  for (const facts of gone) {
    if (!hasOwnId(facts)) left.set(facts.hash, [...(left.get(facts.hash) ?? []), facts]);
  }
  const moves = new Map<string, string>();
  for (const { note } of left.size > 0 ? files.byPath.values() : []) {
    const candidates = note && left.get(note.hash);
    const from = candidates?.[0];
    if (!note || !from || note.addedAt <= from.addedAt || note.id === from.id) continue;
    moves.set(from.id, note.id);
    candidates.shift();
  }
  return moves;
}

/** Hands a moved note's cards, versions and attachments to its new id. */
export function carryOver(tx: Transaction, fromId: string, toId: string): void {
  const { ws, storedCards } = tx;
  for (const task of tasksOfNote(ws, toId)) {
    const old = storedCards.get(fromId + task.cardKey.slice(toId.length));
    if (!old?.value || old.stamp <= task.cardStamp) continue;
    recordSighting(tx, task.cardKey, old.value, old.stamp);
    putTask(tx, { ...task, card: old.value, cardStamp: old.stamp });
  }
  if (ws.records.hidden.get(`note:${fromId}`)) putRecord(tx, 'hidden', `note:${toId}`, true);
  for (const [id, attachment] of ws.records.attachment) {
    if (attachment?.noteId === fromId)
      putRecord(tx, 'attachment', id, { ...attachment, noteId: toId });
  }
  tx.writes.push((db) => copyVersions(db, fromId, toId));
}
