import fc from 'fast-check';
import { rowParsers } from '../../src/domain/preview/markdown';
import { previewOf } from '../../src/domain/preview/previewRows';
import { scanTasks } from '../../src/domain/tasks/scanNote';

const previewRows = (text) => previewOf(text).rows;
const outline = (text) =>
  previewRows(text).map(({ kind, depth, quotes, task, marker = '', source }) =>
    [kind, depth, quotes, task ? 'task' : marker, source].join('|'),
  );

test('a note becomes flat rows that keep their nesting', () => {
  const text = [
    '---\ntags: [a]\n---',
    '# Trip\nTwo\nlines\n',
    '- [ ] Pack @2027-01-07\n  socks\n        - [x] Deep\n  ```\n  - [ ] code\n\n  ```',
    '2. Plain\n> Quote\n> - [ ] Quoted\n\n| a |\n| - |\n| 1 |',
  ].join('\n');
  expect(outline(text)).toEqual([
    'code|0|0||---\ntags: [a]\n---',
    'block|0|0||# Trip',
    'block|0|0||Two\nlines',
    'inline|0|0|task|Pack',
    'block|1|0||socks',
    'inline|1|0|task|Deep',
    'code|1|0||- [ ] code\n',
    'inline|0|0|2.|Plain',
    'block|0|1||Quote',
    'inline|0|1|task|Quoted',
    'block|0|0||| a |\n| - |\n| 1 |',
  ]);
});

test('every task of 200 levels has a row, on its own line', () => {
  const text = Array.from(
    { length: 200 },
    (_, level) => `${'  '.repeat(level)}- [ ] Level ${level}`,
  ).join('\n');
  const rows = previewRows(text);
  expect(rows.map((row) => row.task)).toEqual(scanTasks(text));
  expect(rows.at(-1)).toMatchObject({ depth: 199, source: 'Level 199' });
  expect(previewRows(`${'> '.repeat(200)}Deep`)).toMatchObject([{ quotes: 200, source: 'Deep' }]);
});

test('one very long line is cut into short rows, and none of it is lost', () => {
  const line = 'word '.repeat(100_000).trim();
  const sources = previewRows(line).map((row) => row.source);
  expect(sources.join(' ')).toBe(line);
  expect(Math.max(...sources.map((source) => source.length))).toBeLessThanOrEqual(3000);
});

const tokensOf = (source, references = {}) =>
  rowParsers(references).inline.parse(source, {})[1].children;

test('emphasis cannot nest without end', () => {
  const tokens = tokensOf(`${'*'.repeat(4000)}deep${'*'.repeat(4000)}`);
  expect(tokens.filter((token) => token.nesting === 1)).toHaveLength(8);
  expect(tokens.map((token) => token.content).join('')).toBe('deep');
});

test('links are found outside code, and HTML and images stay words', () => {
  const tokens = tokensOf('[[Pond|water]]`[[Code]]`<b>notes.md![cat](https://a.example/c.png)');
  expect(tokens.map(({ type, content }) => [type, content])).toEqual([
    ['wikilink', 'water'],
    ['code_inline', '[[Code]]'],
    ['text', '<b>notes.md'],
    ['picture', 'cat'],
  ]);
});

test('comments are left out, unless they are code or never closed', () => {
  const text =
    '<!-- one\n\n- [ ] two -->\n- [ ] Pack\n  <!-- x -->\n```\n<!-- code -->\n```\n<!-- open';
  expect(outline(text)).toEqual([
    'inline|0|0|task|Pack',
    'code|0|0||<!-- code -->',
    'block|0|0||<!-- open',
  ]);
  const words = tokensOf('a<!-- b -->c`<!-- d -->`<!-- e').map((token) => token.content);
  expect(words).toEqual(['ac', '<!-- d -->', '<!-- e']);
});

test('a reference link finds its address in any row, and a footnote stays text', () => {
  const { rows, references } = previewOf(
    '- [ ] See [the map][Map] [^1]\n\n[map]: https://a.example/map\n\n[^1]: Atlas',
  );
  expect(rows.map((row) => row.source)).toEqual(['See [the map][Map] [^1]', '[^1]: Atlas']);
  const shown = tokensOf(rows[0].source, references).map((t) => t.attrGet('href') ?? t.content);
  expect(shown).toEqual(['See ', 'https://a.example/map', 'the map', '', ' [^1]']);
});

test('every task has a box, whatever comments and fences surround it', () => {
  const unit = fc.constantFrom('\n', '\n', '- [ ] a', '- ', '  ', '> ', '<!--', '-->', '```', 'b');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 25, size: 'max' }), (text) => {
      expect(previewRows(text).flatMap((row) => row.task ?? [])).toEqual(scanTasks(text));
    }),
    { seed: 1, numRuns: 2000, examples: [['<!---->```\n- [ ] a']] },
  );
});
