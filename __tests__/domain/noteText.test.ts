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
  expect(excerptOf(body)).toBe('Trip Book van for the move See map');
  expect(excerptOf('2 * 3 * 4 and snake_case_name')).toBe('2 * 3 * 4 and snake_case_name');
  expect(excerptOf(`a${'🌱'.repeat(1000)}`)).toBe(`a${'🌱'.repeat(59)}`);
});
