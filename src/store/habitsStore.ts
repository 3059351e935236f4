import { useMemo } from 'react';
import { create } from 'zustand';
import { checkKey, type IsChecked } from '../domain/habits/checks';
import type { Habit } from '../domain/habits/habitSchema';
import * as habits from '../workspace/habits';
import { action, onChange, request, workspace } from './session';

function readHabits() {
  const all = [...workspace.records.habit]
    .flatMap(([id, fields]): Habit[] => (fields ? [{ ...fields, id }] : []))
    .sort((a, b) => a.name.localeCompare(b.name));
  return {
    tracked: all.filter((habit) => !habit.archived),
    archived: all.filter((habit) => habit.archived),
  };
}

/** Years of checks are read where they lie. A new function tells the screens that some changed. */
const readChecks = () => ({ hasCheck: (key: string) => workspace.records.check.get(key) === true });

export const useHabitsStore = create(() => ({ ...readHabits(), ...readChecks() }));

onChange(({ loaded, recordKinds }) => {
  if (loaded || recordKinds.has('habit')) useHabitsStore.setState(readHabits());
  if (loaded || recordKinds.has('check')) useHabitsStore.setState(readChecks());
});

export function useHabit(id: string): Habit | undefined {
  return useHabitsStore(({ tracked, archived }) =>
    [...tracked, ...archived].find((habit) => habit.id === id),
  );
}

export function useHabitChecks(id: string): IsChecked {
  const hasCheck = useHabitsStore((state) => state.hasCheck);
  return useMemo<IsChecked>(() => (day) => hasCheck(checkKey(id, day)), [hasCheck, id]);
}

export const saveHabit = request(habits.saveHabit);
export const setHabitArchived = action(habits.setHabitArchived);
export const setHabitCheck = action(habits.setHabitCheck);
