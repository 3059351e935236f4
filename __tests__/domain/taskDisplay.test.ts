import fc from 'fast-check';
import { composePrompt } from '../../src/domain/handOff/prompt';
import { dueWords } from '../../src/domain/tasks/dueWords';
import { plainText, textRuns } from '../../src/domain/tasks/inlineMarkdown';
import { runs } from '../support/noteArbitraries';

test.each([
  ['a **b** c', [{ text: 'a ' }, { text: 'b', bold: true }, { text: ' c' }]],
  [
    '_a_~~b~~',
    [
      { text: 'a', italic: true },
      { text: 'b', struck: true },
    ],
  ],
  ['***a***', [{ text: 'a', bold: true, italic: true }]],
  ['`*a* [[b]]`', [{ text: '*a* [[b]]', code: true }]],
  ['**[[Pond|it]]**', [{ text: 'it', note: 'Pond', bold: true }]],
  ['[map](https://a.example/x_(y))', [{ text: 'map', url: 'https://a.example/x_(y)' }]],
  [
    'http://a.example/_x_y.',
    [{ text: 'http://a.example/_x_y', url: 'http://a.example/_x_y' }, { text: '.' }],
  ],
])('draws %s', (text, expected) => {
  expect(textRuns(text)).toEqual(expected);
});

test.each([
  '2 * 3 * 4',
  'my_file_name.txt',
  '**open',
  '<b>a</b>',
  '[a](javascript:alert(1))',
  '~5 km',
])('%s is only text', (text) => {
  expect(plainText(text)).toBe(text);
  expect(textRuns(text).flatMap(Object.keys)).not.toContain('url');
});

test('markup never swallows a word', () => {
  const part = fc.constantFrom(...'* ** _ ~~ ` `` [[ ]] [ ] \\ é é'.split(' '), ' ');
  const letters = (text) => text.replace(/[^é]/g, '');
  fc.assert(
    fc.property(fc.array(part, { maxLength: 14 }), (parts) => {
      expect(letters(plainText(parts.join('')))).toBe(letters(parts.join('')));
    }),
    runs,
  );
});

test.each([
  ['2026-11-02', false, 'Overdue since Nov 2, 2026'],
  ['2027-01-03', false, '3 days overdue'],
  ['2027-01-05', false, '1 day overdue'],
  ['2027-01-05', true, 'Yesterday'],
  ['2027-01-03', true, 'Jan 3'],
  ['2027-01-06', false, 'Today'],
  ['2027-01-07', false, 'Tomorrow'],
  ['2027-01-12', false, 'Tuesday'],
  ['2027-01-13', false, 'Jan 13'],
])('%s (done: %s) reads "%s"', (day, done, words) => {
  expect(dueWords(day, '2027-01-06', done)).toBe(words);
});

test('a hand-off holds the task, its context and the instructions', () => {
  const task = { text: 'Plan picnic', noteTitle: 'June', instructions: 'Draft a list.\n' };
  expect(composePrompt({ ...task, childText: 'by the lake\n- [ ] Bake' })).toBe(
    'Task: Plan picnic\n\nContext:\nby the lake\n- [ ] Bake\nSource note: June\n\nInstructions: Draft a list.',
  );
  expect(composePrompt({ ...task, childText: '' })).toContain('Context:\nSource note: June');
});
