import { parseLink } from '../../src/domain/shortcuts/parseLink';
import { todaySnapshots } from '../../src/domain/widgets/todaySnapshot';
import { widgetPage } from '../../src/domain/widgets/widgetPage';

const WEDNESDAY = '2027-01-06';
const task = (text, dueDate, done = false) => ({
  id: text,
  text,
  dueDate,
  done,
  noteId: 'n',
  lineIndex: 0,
});
const habit = (name, weekdays = [1, 2, 3, 4, 5, 6, 7], archived = false) => {
  return {
    id: name,
    name,
    archived,
    createdAt: '2027-01-01',
    schedules: [{ from: '2027-01-01', weekdays }],
  };
};
const snapshots = (tasks, habits = [], checks = []) =>
  todaySnapshots(
    { tasks, habits, isChecked: (id, day) => checks.includes(`${id} ${day}`) },
    WEDNESDAY,
  );
const labels = (snapshot, room = 20) => widgetPage(snapshot, room).rows.map(({ label }) => label);

const [today, tomorrow] = snapshots(
  [
    task('Tiles', '2027-01-04'),
    task('Primer', WEDNESDAY),
    task('Plumber', '2027-01-07'),
    task('Someday', null),
    task('Measured', WEDNESDAY, true),
  ],
  [habit('Read'), habit('Walk'), habit('Swim', [4]), habit('Old', undefined, true)],
  [`Read ${WEDNESDAY}`],
);

it('shows what is due and the habits of the day', () => {
  expect(today).toMatchObject({ heading: 'Wed 6 Jan', summary: '2 due · 1/2 habits' });
  expect(labels(today)).toEqual([
    'Primer, due today',
    'Tiles, overdue',
    'Walk, not done',
    'Read, done',
  ]);
});

it('has the next day ready for midnight', () => {
  expect(tomorrow).toMatchObject({ day: '2027-01-07', summary: '3 due · 0/3 habits' });
  expect(labels(tomorrow)).toEqual([
    'Plumber, due today',
    'Primer, overdue',
    'Tiles, overdue',
    'Read, not done',
    'Walk, not done',
    'Swim, not done',
  ]);
});

it('shares the rows between tasks and habits, and wastes none', () => {
  expect(labels(tomorrow, 3)).toEqual(['Plumber, due today', 'Primer, overdue', 'Read, not done']);
  expect(
    labels(
      snapshots(
        [],
        ['A', 'B', 'C'].map((name) => habit(name)),
      )[0],
      2,
    ),
  ).toHaveLength(2);
  expect(labels(tomorrow, 0)).toEqual([]);
});

it('links each row to its item, whatever its id', () => {
  const [{ tasks, habits }] = snapshots([task('a/b&c#d', WEDNESDAY)], [habit('x y+z')]);
  expect([...tasks, ...habits].map(({ link }) => parseLink(link, WEDNESDAY).shortcut)).toEqual([
    { action: 'open-task', id: 'a/b&c#d' },
    { action: 'open-habit', id: 'x y+z' },
  ]);
});

it('stays small in a large workspace, and still counts everything', () => {
  const long = '😀'.repeat(5000);
  const [first] = snapshots(
    Array.from({ length: 5000 }, (_, id) => ({ ...task(long, WEDNESDAY), id })),
  );
  expect(first.summary).toBe('5000 due');
  expect(first.tasks).toHaveLength(16);
  expect(first.tasks[0].text).toBe('😀'.repeat(100));
});

it('says so when there is nothing, or nothing current', () => {
  expect(snapshots([])[0].summary).toBe('Nothing due');
  expect(widgetPage(undefined, 4)).toEqual({
    heading: 'Today',
    summary: 'Open the app to update',
    rows: [],
  });
});
