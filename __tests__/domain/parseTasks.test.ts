import fc from 'fast-check';
import MarkdownIt from 'markdown-it';
import { parseTasks } from '../../src/domain';
import { inlineCodeSpans } from '../../src/domain/tasks/inlineCode';
import { nestedLines } from '../../src/domain/tasks/parseTasks';
import { proseRanges, scanTasks } from '../../src/domain/tasks/scanNote';
import cases from '../cases/parse.json';
import { messyLines, messyNote, runs } from '../support/noteArbitraries';

const texts = (body) => scanTasks(body).map((task) => task.text);
const slices = (text, spans) => spans.map(({ start, end }) => text.slice(start, end));

test.each(cases)('$name', ({ body, tasks }) => {
  expect(parseTasks(body)).toEqual(tasks);
});

test.each([
  ['a byte order mark', '\ufeff- [ ] a', ['a']],
  ['a pasted no-break indent', '\u00a0\u00a0- [ ] a', ['a']],
  ['front matter', '---\ntitle: x\nlist:\n- [ ] no\n  - [ ] no\n---\n- [ ] a', ['a']],
  ['tasks between two rules', '---\n- [ ] a\n---', ['a']],
  ['a label between two rules', '---\nNote: call first\n- [ ] a\n---', ['a']],
  ['front matter that never closes', '---\nlist:\n- [ ] a', ['a']],
  ['a shorter fence inside a longer', '````\n```\n- [ ] no\n````\n- [ ] a', ['a']],
  ['tildes inside backticks', '```\n~~~\n- [ ] no', []],
  ['three backticks as inline code', '```x```\n- [ ] a', ['a']],
  ['a fence left open in an item', '- [ ] a\n  ```\n  - [ ] no\n- [ ] b', ['a', 'b']],
  ['a fence left open in a quote', '> ```\n> - [ ] no\n\n> - [ ] a', ['a']],
  ['a fence after wrapped text', '- item\nwrapped\n  ```\n- [ ] a', ['a']],
  ['a fence indented as code', 'x\n\n    ```\n    - [ ] no\n- [ ] a', ['a']],
  ['a comment on one line', '<!-- x -->\n- [ ] a', ['a']],
  ['a comment inside a line', '- [ ] a <!--\n- [ ] b', ['a <!--', 'b']],
])('%s', (_, body, expected) => {
  expect(texts(body)).toEqual(expected);
});

test.each([
  ['@2027-01-07 Call', 'Call', '2027-01-07'],
  ['Call @2027-01-07 at noon', 'Call at noon', '2027-01-07'],
  ['@2027-01-07', '@2027-01-07', '2027-01-07'],
  ['a @2027-13-01 @2028-02-29 @2027-01-09', 'a @2027-13-01 @2027-01-09', '2028-02-29'],
  ['a `x @2027-01-07` @2027-01-08', 'a `x @2027-01-07`', '2027-01-08'],
  ['a @2027-01-071', 'a @2027-01-071', null],
  ['a @2027-01-07é', 'a @2027-01-07é', null],
])('the due date of "%s"', (written, text, dueDate) => {
  expect(scanTasks(`- [ ] ${written}`)).toMatchObject([{ text, dueDate }]);
});

test.each([
  ['- [ ] a\n  b\n\n    c\n\nd', 3, 'b\n\n  c'],
  ['- [ ] a\n\tb\n\t\tc', 2, 'b\n\tc'],
  ['- [ ] a\n  b\n\tc', 2, 'b\n  c'],
  ['- [ ] a\n  > b', 1, '> b'],
  ['> - [ ] a\n>   b\n>\n>   c\n> d', 3, 'b\n\nc'],
  ['> - [ ] a\n    b', 0, ''],
])('the nested lines of %j', (body, count, childText) => {
  expect(nestedLines(body, 0)).toEqual({ count, childText });
});

test('prose is what lies outside front matter, fences and comments', () => {
  const body = '---\nk: v\n---\none\n```\nx\n```\ntwo\n<!-- x --> three';
  expect(slices(body, proseRanges(body))).toEqual(['\none\n', '\ntwo\n', ' three']);
});

test('a code span closes at a run of its own length', () => {
  const line = '`a` ``b`c`` \\`d ``` `e\\`';
  expect(slices(line, inlineCodeSpans(line))).toEqual(['`a`', '``b`c``', '`e\\`']);
});

test('line ends and a byte order mark make no difference', () => {
  fc.assert(
    fc.property(messyLines, fc.constantFrom('\r\n', '\r', '\n'), (lines, lineBreak) => {
      expect(parseTasks(`\ufeff${lines.join(lineBreak)}`)).toEqual(parseTasks(lines.join('\n')));
    }),
    runs,
  );
});

test('a parent is the nearest task whose nested lines hold the sub-task', () => {
  fc.assert(
    fc.property(messyNote, (body) => {
      const tasks = scanTasks(body);
      const ends = tasks.map(({ lineIndex }) => lineIndex + nestedLines(body, lineIndex).count);
      tasks.forEach((task, index) => {
        const nearest = ends.slice(0, index).findLastIndex((end) => end >= task.lineIndex);
        expect(task.parentIndex ?? -1).toBe(nearest);
      });
    }),
    runs,
  );
});

test('agrees with markdown-it on which lines are code or comment', () => {
  const markdown = new MarkdownIt({ html: true });
  const line = fc.tuple(
    fc.constantFrom('', '', '', ' ', '  ', '   ', '> ', '> > ', '>   ', '  > '),
    fc.constantFrom(
      ...['- [ ] a', '- [ ] a', '1. [x] a', '```', '````', '~~~', '- ```', '1. ~~~'],
      ...['<!--', '-->', '<!-- a -->', 'text', '# Head', '***', ''],
    ),
  );
  fc.assert(
    fc.property(fc.array(line, { maxLength: 10 }), (parts) => {
      const lines = parts.map((part) => part.join(''));
      const body = lines.join('\n');
      const literal = markdown
        .parse(body, {})
        .filter(({ type }) => type === 'fence' || type === 'html_block');
      const expected = [...lines.keys()].filter(
        (at) =>
          lines[at].includes('] a') && !literal.some(({ map }) => at >= map[0] && at < map[1]),
      );
      expect(scanTasks(body).map((task) => task.lineIndex)).toEqual(expected);
    }),
    runs,
  );
});
