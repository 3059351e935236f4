import { addBack, foundOnlyIn } from '../../src/domain/notes/onlyInVersion';

const VERSION = '- [x] Van\n- [ ] Keys @2027-01-09\n- [ ] Boxes\n- [ ] Tape\n- [x] Tape';
const BODY = 'Moving\n  * [ ] Van\n- [x] Boxes\n- [ ] Tape\n';

test('finds the tasks and ticks that only the version has', () => {
  expect(foundOnlyIn(VERSION, BODY).map(({ text, openLine }) => [text, openLine])).toEqual([
    ['Van', 1],
    ['Keys', null],
    ['Tape', null],
  ]);
});

test('adds back only the chosen ones, and nothing twice', () => {
  const once = addBack(VERSION, BODY, new Set([0, 1]));
  expect(once).toBe('Moving\n  * [x] Van\n- [x] Boxes\n- [ ] Tape\n- [ ] Keys @2027-01-09\n');
  expect(addBack(VERSION, once, new Set([0, 1]))).toBe(once);
});

describe('a task comes back with its nested lines', () => {
  const version = [
    '> - [ ] Book van',
    '>     ask for a ramp',
    '>',
    '>     - [ ] Compare prices',
    '>       three quotes',
    '>     - [ ] Tape',
    '>       - [ ] Wide roll',
    'Afterwards',
  ].join('\n');
  const van = '- [ ] Book van\n  ask for a ramp\n\n  - [ ] Compare prices\n    three quotes\n';

  test('less the sub-tasks that the note has', () => {
    expect(addBack(version, '- [ ] Tape\n', new Set([0]))).toBe(`- [ ] Tape\n${van}`);
  });

  test('and each sub-task once, when all are chosen', () => {
    const all = addBack(version, '- [ ] Tape\n', new Set([0, 3, 6]));
    expect(all).toBe(`- [ ] Tape\n${van}- [ ] Wide roll\n`);
    expect(foundOnlyIn(version, all)).toEqual([]);
  });
});
