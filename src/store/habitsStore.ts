import { create } from 'zustand';
import { NO_CHECKS, type Checks } from '../domain/habits/checks';
import type { Habit } from '../domain/habits/habitSchema';
import * as habits from '../workspace/habits';
import { showMessage } from './messages';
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

const readChecks = () => ({ checks: workspace.records.check.byHabit() });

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

export function useHabitChecks(id: string): Checks {
  return useHabitsStore((state) => state.checks.get(id) ?? NO_CHECKS);
}

export const saveHabit = request(habits.saveHabit);
export const setHabitArchived = action(habits.setHabitArchived);
export const setHabitCheck = action(habits.setHabitCheck);

const putBack = action(habits.setHabit);

export const deleteHabit = action(async (ws, { id, ...fields }: Habit) => {
  await habits.setHabit(ws, id, null);
  showMessage('Habit deleted', { label: 'Undo', run: () => putBack(id, fields) });
});
