import { dayOf } from '../../src/domain/dates/day';
import { groupByDue } from '../../src/domain/tasks/dueGroups';
import { dueWords } from '../../src/domain/tasks/dueWords';
import { inTimeZone } from '../support/timeZone';

const open = (dueDate) => ({ done: false, dueDate });

function daysByGroup(days, today) {
  const groups = Object.entries(groupByDue(days.map(open), today));
  return Object.fromEntries(
    groups.map(([name, tasks]) => [name, tasks.map((task) => task.dueDate)]),
  );
}

test.each([null, '2027-01-01', '2027-01-06'])(
  'a ticked task due %s is only under Done',
  (dueDate) => {
    const groups = groupByDue([{ done: true, dueDate }], '2027-01-06');
    expect(Object.keys(groups).filter((name) => groups[name].length > 0)).toEqual(['Done']);
  },
);

describe.each([
  ['UTC', '2027-01-06T23:59:00Z'],
  ['America/Los_Angeles', '2027-01-07T07:59:00Z'],
  ['Pacific/Auckland', '2027-01-05T11:01:00Z'],
])('in %s', (zone, instant) => {
  inTimeZone(zone);

  test('sections follow the local date, and this week is the seven days after tomorrow', () => {
    const days = ['15', '14', '08', '07', '06', '05', '01'].map((day) => `2027-01-${day}`);
    expect(daysByGroup([null, ...days], dayOf(new Date(instant)))).toEqual({
      Overdue: ['2027-01-01', '2027-01-05'],
      Today: ['2027-01-06'],
      Tomorrow: ['2027-01-07'],
      'This week': ['2027-01-08', '2027-01-14'],
      Later: ['2027-01-15'],
      'No date': [null],
      Done: [],
    });
  });

  test.each([
    ['2027-03-14', '2027-03-15', '2027-03-22', '2027-03-23'],
    ['2027-04-04', '2027-04-05', '2027-04-12', '2027-04-13'],
    ['2027-11-07', '2027-11-08', '2027-11-15', '2027-11-16'],
  ])('a clock change on %s moves no boundary', (today, tomorrow, weekEnd, later) => {
    expect(daysByGroup([tomorrow, weekEnd, later], today)).toMatchObject({
      Tomorrow: [tomorrow],
      'This week': [weekEnd],
      Later: [later],
    });
    expect(dueWords(tomorrow, today)).toBe('Tomorrow');
  });
});
