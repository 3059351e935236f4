import { checkKey, checksByHabit, NO_CHECKS } from '../../src/domain/habits/checks';

export const checksOn = (...days) =>
  checksByHabit(new Map(days.map((day) => [checkKey('h', day), true]))).get('h') ?? NO_CHECKS;
