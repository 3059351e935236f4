import type { StoredRecord } from './recordSchema';

type Stamped = Pick<StoredRecord, 'stamp' | 'device'>;

/** The newest stamp wins, and the device id settles a tie, so that every device picks the same. */
export function beats(challenger: Stamped, holder: Stamped | undefined): boolean {
  if (!holder) return true;
  if (challenger.stamp !== holder.stamp) return challenger.stamp > holder.stamp;
  return challenger.device > holder.device;
}

export const recordName = ({ kind, key }: Pick<StoredRecord, 'kind' | 'key'>) => `${kind}/${key}`;

/** The winning record for each kind and key, by `recordName`. */
export function newestRecords(records: Iterable<StoredRecord>): Map<string, StoredRecord> {
  const newest = new Map<string, StoredRecord>();
  for (const record of records) {
    const name = recordName(record);
    if (beats(record, newest.get(name))) newest.set(name, record);
  }
  return newest;
}
