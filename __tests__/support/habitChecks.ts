import { CheckRecords } from '../../src/domain/habits/CheckRecords';
import { checkKey, NO_CHECKS } from '../../src/domain/habits/checks';

export function checksOn(...days) {
  const records = new CheckRecords();
  for (const day of days) records.set(checkKey('h', day), true);
  return records.byHabit().get('h') ?? NO_CHECKS;
}
