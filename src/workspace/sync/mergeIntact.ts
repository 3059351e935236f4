import type { Seen } from '../../domain/notes/note';
import { displacing, isDeleted, isNewer, withFields, type Copy, type Merged } from './merge';
import { includes, isOutside, OUTSIDE, union, vouchFor } from './seen';

interface Context {
  device: string;
  /** When another file stands for this note, the edits that its header counts. */
  homeSeen: Seen | undefined;
}

/** Two edits made without seeing each other. Every device settles them alike, with no new edit. */
function settleConflict(ours: Copy, theirs: Copy, device: string): Merged {
  const cameBack = isDeleted(ours) !== isDeleted(theirs);
  const oursWins = cameBack ? isDeleted(theirs) : isNewer(ours, theirs);
  const [winner, loser] = oursWins ? [ours, theirs] : [theirs, ours];
  const seen = union(ours.note.seen, theirs.note.seen);
  const presence = isDeleted(winner) ? 'deleted' : 'present';
  const result = withFields(winner, { seen, presence, dirty: ours.note.dirty });
  // Otherwise our file would claim the same edits as theirs, with other content.
  if (oursWins && !isOutside(ours.note) && includes(theirs.note.seen, seen)) {
    result.note = vouchFor(result.note, device);
  }
  return { ...displacing(result, loser, isDeleted(loser) ? 'snapshot' : 'conflict'), cameBack };
}

/** Our text is as another program left it, and the app's own file has turned up. */
function mergeOverOutside(ours: Copy, theirs: Copy, { device, homeSeen }: Context): Merged {
  const ahead = includes(theirs.note.seen, ours.note.seen);
  const behind = includes(ours.note.seen, theirs.note.seen);
  if (isDeleted(theirs) && (homeSeen || !ahead || behind)) return ours;
  if (homeSeen) {
    const isOld = behind || includes(homeSeen, theirs.note.seen);
    return isOld ? displacing(ours, theirs, 'snapshot') : settleConflict(ours, theirs, device);
  }
  const seen = union(ours.note.seen, theirs.note.seen);
  const result = withFields(theirs, ahead ? {} : { seen, editedBy: OUTSIDE });
  // The rest of a half-arrived file, or an edit that only added to the end.
  if (theirs.body.startsWith(ours.body)) return result;
  return displacing(result, ours, ahead ? 'snapshot' : 'conflict');
}

/** Merges a file that is exactly as the app wrote it, here or on another device. */
export function mergeIntact(ours: Copy, theirs: Copy, context: Context): Merged {
  if (isOutside(ours.note)) return mergeOverOutside(ours, theirs, context);
  const { device } = context;
  const ahead = includes(theirs.note.seen, ours.note.seen);
  const behind = includes(ours.note.seen, theirs.note.seen);
  if (behind && !ahead) return isDeleted(theirs) ? ours : displacing(ours, theirs, 'snapshot');

  const same = ours.body === theirs.body && isDeleted(ours) === isDeleted(theirs);
  if (!ahead || (behind && !same)) return settleConflict(ours, theirs, device);
  if (behind && ours.note.dirty) return ours;

  const result = withFields(theirs, { dirty: ours.note.dirty });
  // Edits in this device's name that it never made: its database was restored from a backup.
  const isRestored = (theirs.note.seen[device] ?? 0) > (ours.note.seen[device] ?? 0);
  if (isRestored && ours.note.dirty) return displacing(result, ours, 'conflict');
  if (ours.note.editedBy !== device) return result;
  // The other device may have counted our edit from a file that was cut short and then added to.
  const cameBack = isDeleted(ours) && !isDeleted(theirs);
  return { ...displacing(result, ours, 'snapshot'), cameBack };
}
