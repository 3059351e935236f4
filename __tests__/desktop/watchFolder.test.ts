import { renameSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { watchFolder } from '../../desktop/folder/watchFolder';
import { NotesFolder } from '../../e2e/support/notesFolder';

let outer, notes, stop, listener;

/** Resolves once a report after `change` passes `wanted`. The test's timeout is the failure. */
const reportAfter = (change, wanted) =>
  new Promise((resolve) => {
    listener = (paths) => wanted(paths) && resolve(paths);
    change();
  });
const naming = (path) => (paths) => paths?.includes(path);

beforeEach(async () => {
  outer = new NotesFolder();
  outer.write({ 'notes/a/b/Deep.md': '', 'notes/.git/HEAD': '', 'old/Moved.md': '' });
  notes = new NotesFolder(join(outer.path, 'notes'));
  stop = watchFolder(notes.path, (paths) => listener(paths));
  // Until the first scan reaches the deepest folder, a report may be about the set-up.
  const touching = setInterval(() => notes.write({ 'a/b/Deep.md': String(Date.now()) }), 200);
  await reportAfter(() => {}, naming('a/b/Deep.md'));
  clearInterval(touching);
});
afterEach(() => {
  stop();
  outer.remove();
});

test('names a file that is added, changed or removed, but none of another program', async () => {
  const changes = [
    () => notes.write({ '.git/HEAD': 'x', '.nht-0a.tmp': '', 'a/New.md': 'one' }),
    () => notes.write({ 'a/New.md': 'two' }),
    () => notes.remove('a/New.md'),
  ];
  for (const change of changes) {
    const paths = await reportAfter(change, naming('a/New.md'));
    expect(paths.filter((path) => !path.endsWith('.md'))).toEqual([]);
  }
});

test('names a file that arrives with an old modified time', async () => {
  const arrive = () => {
    utimesSync(join(outer.path, 'old/Moved.md'), 1000, 1000);
    renameSync(join(outer.path, 'old/Moved.md'), join(notes.path, 'Moved.md'));
  };
  expect(await reportAfter(arrive, naming('Moved.md'))).toContain('Moved.md');
});

test('asks for a listing when a whole folder comes or goes, and follows the new one', async () => {
  const move = (from, to) => () => renameSync(join(outer.path, from), join(outer.path, to));
  const unknown = (paths) => paths === null;
  expect(await reportAfter(move('notes/a', 'a'), unknown)).toBeNull();
  expect(await reportAfter(move('old', 'notes/old'), unknown)).toBeNull();
  const edit = () => notes.write({ 'old/Moved.md': 'edited' });
  expect(await reportAfter(edit, naming('old/Moved.md'))).toContain('old/Moved.md');
});
