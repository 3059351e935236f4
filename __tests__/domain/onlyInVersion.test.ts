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
