import fc from 'fast-check';
import { Refusal } from '../../src/domain/refusal';
import { isNamedFor, notePath } from '../../src/sync/format/fileNames';
import { roleOf } from '../../src/sync/format/layout';
import { identify, readNoteFile, writeNoteFile } from '../../src/sync/format/noteFile';

// FUZZ_SECONDS=60 runs each property for that long, on a fresh seed.
const seconds = Number(process.env.FUZZ_SECONDS ?? 0);
const options = seconds
  ? { numRuns: Infinity, interruptAfterTimeLimit: seconds * 1000 }
  : { seed: 1, numRuns: 1000 };
const holds = (name, arbitraries, check) =>
  test(name, () => fc.assert(fc.property(...arbitraries, check), options), (seconds + 60) * 1000);

const FIELDS = {
  id: 'n1',
  title: 'T',
  created: 0,
  updated: 1,
  font: null,
  deleted: false,
  by: 'a',
  seen: { a: 1 },
};
const HEADER = Buffer.from(writeNoteFile(FIELDS, 'text')).toString().split('\n')[1];

const PIECES = [
  ...[
    '---',
    '---\n',
    '---\r\n',
    '...\n',
    '\n',
    '\r\n',
    '\r',
    ' ',
    '  ',
    '\t',
    '\ufeff',
    '\u2028',
    '\0',
  ],
  ...[
    'tags:',
    'a: b\n',
    '- x\n',
    '- [ ] t\n',
    '# c\n',
    '{',
    '}',
    '[',
    '"',
    '&a ',
    '*a',
    '!!set ',
    '|\n',
  ],
  ...[
    `${HEADER}\n`,
    HEADER,
    'notes-habit-tracker:',
    '"notes-habit-tracker": ',
    '__proto__: 1\n',
    'text',
  ],
];
const piece = fc.oneof(
  { weight: 9, arbitrary: fc.constantFrom(...PIECES) },
  fc.string({ unit: 'binary', maxLength: 3 }),
);
const text = fc.array(piece, { maxLength: 14 }).map((pieces) => pieces.join(''));
const start = fc.constantFrom(
  '',
  '---\n',
  '---\na: b\n',
  `---\n${HEADER}\n`,
  `---\n${HEADER}\n---\n`,
);
const file = fc
  .tuple(start, text, fc.boolean(), fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 2 }))
  .map(([head, rest, crlf, damage]) => {
    const bytes = Buffer.from(crlf ? (head + rest).replaceAll('\n', '\r\n') : head + rest);
    for (const [position, value] of damage) bytes[position % bytes.length] = value;
    return bytes;
  });

function tryRead(bytes) {
  try {
    return readNoteFile(bytes);
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

holds(
  'any file is refused, or takes a new body and keeps all else',
  [file, text],
  (bytes, typed) => {
    const first = tryRead(bytes);
    if (!first) return;
    const fields = first.header ?? FIELDS;
    for (const body of [first.body, typed]) {
      const again = readNoteFile(writeNoteFile(fields, body, first.frame));
      expect(again).toMatchObject({ body, whole: true });
      const changesLineEnd = first.frame.lineEnd === '\r' && body.includes('\r');
      expect(again.frame).toEqual({
        ...first.frame,
        ...(changesLineEnd && { lineEnd: undefined }),
      });
      expect(again.header.id).toBe(fields.id);
    }
  },
);

holds('a file with no header loses nothing but its opening line', [file], (bytes) => {
  const read = tryRead(bytes);
  if (!read || read.header) return;
  const bare = (content) => content.replace(/\s/g, '').replace(/^-+/, '');
  const front = read.frame.frontMatter ? `---\n${read.frame.frontMatter}` : '';
  expect(bare((read.frame.bom ? '\ufeff' : '') + front + read.body)).toBe(bare(bytes.toString()));
});

holds('a file that is cut short is never taken for whole', [text, fc.nat()], (body, cut) => {
  const bytes = writeNoteFile(FIELDS, `${body}.`);
  expect(tryRead(bytes.subarray(0, cut % bytes.length))?.whole).not.toBe(true);
});

holds('any body that the app holds can be read back', [text], (body) => {
  expect(tryRead(writeNoteFile(FIELDS, body))?.whole).toBe(true);
});

const title = fc
  .oneof(text, fc.string({ unit: 'grapheme', maxLength: 90, size: 'max' }))
  .filter(Boolean);

holds(
  'any title gets a note’s name, and comes back from it',
  [title, fc.nat(2)],
  (typed, attempt) => {
    const path = notePath('', typed, 'n1', attempt);
    expect(roleOf(path)).toBe('note');
    expect(path).not.toMatch(/[<>:"/\\|?*\0-\x1f]|[ .]\.md$/);
    expect(Buffer.byteLength(path)).toBeLessThan(200);
    expect(isNamedFor(path.normalize('NFD'), typed, 'n1')).toBe(true);
    const read = readNoteFile(writeNoteFile({ ...FIELDS, title: typed.slice(0, 400) }, ''));
    if (typed.length <= 400) expect(identify(path, read).title).toBe(typed);
  },
);
