import { excerptOf } from '../../src/domain/notes/excerpt';
import { checkTitle, titleKey } from '../../src/domain/notes/title';

test('titles match ignoring case, edges and composition, but not accents', () => {
  expect(titleKey(' Cafe\u0301 ')).toBe(titleKey('CAFÉ'));
  expect(titleKey('ΟΔΟΣ')).toBe(titleKey('οδος'));
  expect(titleKey('Cafe')).not.toBe(titleKey('Café'));
});

test('a title is trimmed and may hold # or single brackets', () => {
  expect(checkTitle('  C# [draft] ')).toBe('C# [draft]');
  expect(checkTitle('🌱'.repeat(200))).toHaveLength(400);
});

test.each([
  ['  ', 'Give the note a title'],
  ['x'.repeat(201), '200 characters'],
  ['a [[b', '[['],
  ['a]] b', ']]'],
  ['a | b', '|'],
  ['a\nb', 'one line'],
])('the title %j is refused', (typed, cause) => {
  expect(() => checkTitle(typed)).toThrow(cause);
});

test('an excerpt is the plain start of the body', () => {
  const body =
    '# Trip\n\n- [x] Book **van** for [[Move|the move]]\n---\n> See [map](https://a.example)';
  expect(excerptOf(body)).toBe('Trip · Book van for the move · See map');
  expect(excerptOf('2 * 3 * 4 and snake_case_name')).toBe('2 * 3 * 4 and snake_case_name');
  expect(excerptOf(`a${'🌱'.repeat(1000)}`)).toBe(`a${'🌱'.repeat(59)}…`);
});

test.each([
  ['- [ ] Call Sam @2027-01-07\n- [x] Pay @2027-01-08 by card', 'Call Sam · Pay by card'],
  ['- [ ] @2027-01-07\n- [ ] Not @2027-02-30', '@2027-01-07 · Not @2027-02-30'],
  ['Met @2027-01-07,\r\nthen left.\r\n\r\nLater', 'Met @2027-01-07, then left. Later'],
  ['<!-- a\n\nb -->\nSee [it][1] in grid[1][2]\n\n[1]: https://a.example', 'See it in grid[1][2]'],
  ['![Cat](cat.png) _naps_ on [[Mat]]\n```js\nsleep()\n```\n- [ ] ', 'Cat naps on Mat · sleep()'],
])('the excerpt of %j', (body, excerpt) => {
  expect(excerptOf(body)).toBe(excerpt);
});
