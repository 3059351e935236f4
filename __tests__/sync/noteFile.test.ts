import { parse, stringify } from 'yaml';
import { isNamedFor, notePath } from '../../src/sync/format/fileNames';
import { roleOf } from '../../src/sync/format/layout';
import { identify, readNoteFile, writeNoteFile } from '../../src/sync/format/noteFile';

const FIELDS = {
  id: 'n1',
  title: 'Pond: "north" \u2028side',
  created: Date.UTC(2027, 0, 5),
  updated: Date.UTC(2027, 0, 6),
  font: null,
  deleted: false,
  by: 'a',
  seen: { a: 2 },
};

const read = (text) => readNoteFile(Buffer.from(text));
const written = (body, frame) => Buffer.from(writeNoteFile(FIELDS, body, frame)).toString();

test.each([
  '',
  '\n\nreeds\n',
  'one\r\ntwo\r\n',
  'pasted \0 character',
  '\ufeffstarts with a mark',
  '---\ntags: [pond]\n---\ntyped in the body',
  '---\nnotes-habit-tracker: {"id":"other"}\n---\n',
])('the body %j reads back exactly', (body) => {
  expect(read(written(body))).toMatchObject({ body, whole: true, header: FIELDS, frame: {} });
});

test('half a surrogate pair does not make the file look edited', () => {
  expect(read(written('cut \ud83d'))).toMatchObject({ body: 'cut \ufffd', whole: true });
});

test('the front matter is YAML to other programs, and is read again once they rewrite it', () => {
  const fields = parse(written('reeds').split('---\n')[1]);
  expect(fields['notes-habit-tracker'].title).toBe(FIELDS.title);

  const rewritten = `---\n${stringify({ tags: ['pond'], ...fields, rating: 5 })}---\nreeds`;
  expect(read(rewritten)).toMatchObject({
    header: FIELDS,
    whole: true,
    frame: { frontMatter: 'tags:\n  - pond\nrating: 5\n---\n' },
  });
});

test.each(['\r\n', '\r'])('a file whose line ends became %j is still whole', (lineEnd) => {
  const converted = `\ufeff${written('one\ntwo\n').replaceAll('\n', lineEnd)}`;
  expect(read(converted)).toMatchObject({ body: 'one\ntwo\n', whole: true });
});

test('a file’s own mark, line ends and front matter survive a write', () => {
  const own = '# mine\r\ntags: [a,   b]\r\n...\r\n- [ ] Dredge\r\n';
  const { body, frame } = read(`\ufeff---\r\n${own}`);
  expect(body).toBe('- [ ] Dredge\n');
  expect(written(body, frame).replace(/notes-habit-tracker: .*\r\n/, '')).toBe(
    `\ufeff---\r\n${own}`,
  );
});

test.each([
  '---\nJust a line\n---\nmore',
  '---\n- [ ] Task\n---\n',
  'one\r\ntwo\n',
  '---\nopen: yes\n',
])('%j is all body', (text) =>
  expect(read(text)).toMatchObject({ body: text, header: null, frame: {} }),
);

test('a body that was edited or cut short is not whole', () => {
  expect(read(`${written('reeds')}!`).whole).toBe(false);
  expect(read(written('reeds').slice(0, -1)).whole).toBe(false);
});

test.each([
  ['Latin-1', Buffer.from('café', 'latin1'), /not UTF-8/],
  ['UTF-16', Buffer.from('\ufeffreeds', 'utf16le'), /not UTF-8/],
  ['UTF-16 with no mark', Buffer.from('reeds', 'utf16le'), /NUL/],
  ['over 2 MB', Buffer.alloc(2 * 1024 * 1024 + 1, 'a'), /larger than 2 MB/],
  ['cut inside the header', written('reeds').slice(0, 60), /not fully arrived/],
  ['an id that is a path', written('reeds').replace('"n1"', '"../x"'), /damaged at “id”/],
  ['a date that is not one', written('x').replace('2027-01-06', '2027-13-06'), /at “updated”/],
])('a file is refused with its cause: %s', (_, content, cause) => {
  expect(() => read(content)).toThrow(cause);
});

test.each([
  ['a/b\\c: "d"?', 'a-b-c- -d--.md'],
  ['../up', '-up.md'],
  ['CON', 'CON_.md'],
  ['nul.txt', 'nul_.txt.md'],
  ['~$draft. ', '$draft.md'],
  ['...', 'Untitled.md'],
  ['Cafe\u0301', 'Café.md'],
  ['😀'.repeat(200), `${'😀'.repeat(37)}.md`],
])('the title %j gets a name that every system takes', (title, name) => {
  expect(notePath('', title, 'n1', 0)).toBe(name);
  for (const attempt of [0, 1, 2]) {
    expect(isNamedFor(notePath('sub', title, 'n1', attempt), title, 'n1')).toBe(true);
  }
});

test('a file without a header takes its id and title from its path', () => {
  const plain = read('reeds');
  expect(identify('Journal/2027-01-06.md', plain)).toEqual({
    id: 'daily-2027-01-06',
    title: '2027-01-06',
  });
  expect(identify('2027-02-30.md', plain).id).not.toMatch(/daily/);
  expect(identify('Cafe\u0301.md', plain)).toEqual(identify('Café.md', plain));
  expect(identify('a/Pond.md', plain).id).not.toBe(identify('b/Pond.md', plain).id);
});

test('only Markdown files outside dot-folders are notes', () => {
  const paths = [
    'A.md',
    'a/b/C.MD',
    '._A.md',
    '.obsidian/x.md',
    'a/.git/x.md',
    'A.md.tmp',
    'A.txt',
  ];
  expect(paths.filter((path) => roleOf(path) === 'note')).toEqual(['A.md', 'a/b/C.MD']);
});
