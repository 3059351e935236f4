import { EVERY_DAY } from '../../src/domain/habits/schedule';
import { saveHabit, setHabitCheck } from '../../src/workspace/habits';
import { testWorkspace } from '../support/testWorkspace';

test('a habit, its schedule changes and its checks survive a restart', async () => {
  const { ws, clock, restart } = await testWorkspace();
  const id = await saveHabit(ws, { name: ' Swim ', weekdays: [5, 1, 5] });
  await setHabitCheck(ws, id, '2027-01-04', true);
  await setHabitCheck(ws, id, '2027-01-05', true);
  await setHabitCheck(ws, id, '2027-01-05', false);
  clock.now = new Date(2027, 0, 8, 9).getTime();
  await saveHabit(ws, { name: 'Swim', weekdays: EVERY_DAY }, id);

  const { records } = (await restart()).ws;
  expect(records.habit.get(id)).toEqual({
    name: 'Swim',
    archived: false,
    createdAt: '2027-01-04',
    schedules: [
      { from: '2027-01-04', weekdays: [1, 5] },
      { from: '2027-01-08', weekdays: EVERY_DAY },
    ],
  });
  expect([...records.check].filter(([, value]) => value)).toEqual([[`${id}/2027-01-04`, true]]);
});

test.each([
  [{ name: '  ', weekdays: [1] }, 'Give the habit a name.'],
  [{ name: 'x'.repeat(61), weekdays: [1] }, 'A habit name holds up to 60 characters.'],
  [{ name: 'Swim', weekdays: [] }, 'Choose at least one day.'],
])('a bad habit is refused with its cause', async (form, cause) => {
  const { ws } = await testWorkspace();
  await expect(saveHabit(ws, form)).rejects.toThrow(cause);
  expect(ws.records.habit.size).toBe(0);
});

test('a check older than seven days cannot be taken back', async () => {
  const { ws, clock } = await testWorkspace();
  const id = await saveHabit(ws, { name: 'Swim', weekdays: EVERY_DAY });
  await setHabitCheck(ws, id, '2027-01-06', true);
  clock.now = new Date(2027, 0, 14).getTime();
  await expect(setHabitCheck(ws, id, '2027-01-06', false)).rejects.toThrow('Only today');
  expect(ws.records.check.get(`${id}/2027-01-06`)).toBe(true);
});
