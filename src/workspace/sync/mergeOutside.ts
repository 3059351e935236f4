import type { Header } from '../../sync/format/headerSchema';
import type { NoteFacts } from './knownFiles';
import { displacing, isDeleted, isNewer, withFields, type Copy, type Merged } from './merge';
import { includes, isOutside, isSameSeen, isUntouched, union, vouchFor } from './seen';

interface Context {
  device: string;
  header: Header | null;
  /** What this path held for the same note before, if anything. */
  before: NoteFacts | undefined;
}

/** Whether the other program changed a text other than the one that we hold. */
function missedOurs({ note }: Copy, { header, before }: Context): boolean {
  if (note.dirty) return true;
  if (note.presence === 'missing' || isUntouched(note)) return false;
  if (header) return !isOutside(note) && !includes(header.seen, note.seen);
  return !before && note.presence === 'present';
}

/** Merges a file that another program wrote or changed, or that has only half arrived. */
export function mergeOutside(ours: Copy, theirs: Copy, context: Context): Merged {
  const { device, header, before } = context;
  const seen = union(ours.note.seen, theirs.note.seen);
  const missed = missedOurs(ours, context);
  const addsNothing = ours.body.startsWith(theirs.body);
  const isShort = header !== null && theirs.body.length < header.length;

  const isNewWrite = header !== null && !(before && isSameSeen(before.seen, header.seen));
  if (ours.note.dirty && isShort && isNewWrite && includes(ours.note.seen, header.seen)) {
    // Our own write, cut short. It is simply written again.
    return addsNothing ? ours : displacing(ours, theirs, 'snapshot');
  }
  if (isDeleted(ours) && missed && isShort && addsNothing) return ours;

  if (missed && !isDeleted(ours) && (addsNothing || isNewer(ours, theirs))) {
    if (ours.body !== theirs.body || ours.note.dirty) {
      const result = { note: vouchFor({ ...ours.note, seen }, device), body: ours.body };
      return addsNothing && (isShort || theirs.body === '')
        ? result
        : displacing(result, theirs, 'conflict');
    }
  }

  const result = withFields(theirs, {
    seen,
    createdAt: header?.created ?? ours.note.createdAt,
    updatedAt:
      ours.body === theirs.body
        ? ours.note.updatedAt
        : Math.max(theirs.note.updatedAt, isUntouched(ours.note) ? 0 : ours.note.updatedAt + 1),
  });
  const reason = missed && !isDeleted(ours) ? 'conflict' : 'snapshot';
  return { ...displacing(result, ours, reason), cameBack: missed && isDeleted(ours) };
}
