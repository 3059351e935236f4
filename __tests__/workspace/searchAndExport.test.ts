import { searchNotes } from '../../src/domain/search/searchNotes';
import { deleteNote, renameNote, restoreNote } from '../../src/workspace/notes/changeNotes';
import { createNote, ensureDailyNote } from '../../src/workspace/notes/createNotes';
import { openDraft, typeInDraft } from '../../src/workspace/notes/drafts';
import { fileOfAllNotes, fileOfNote } from '../../src/workspace/notes/exportFiles';
import { readBody } from '../../src/workspace/notes/readNotes';
import { openSearchIndex } from '../../src/workspace/notes/searchIndex';
import { testWorkspace, write } from '../support/testWorkspace';

test('search follows edits, renames, deletes and restores', async () => {
  const { ws } = await testWorkspace();
  const rocks = await createNote(ws, { title: 'Rocks', body: 'quartz' });
  const gone = await createNote(ws, { title: 'Gone', body: 'quartz' });
  await deleteNote(ws, gone);
  const index = openSearchIndex(ws, console.error);
  await index.loaded;
  const found = (query) => searchNotes(index.entries(), query).hits.map((hit) => hit.id);
  expect(found('quartz')).toEqual([rocks]);

  await write(ws, rocks, 'granite');
  await renameNote(ws, rocks, 'Stones');
  expect([found('quartz'), found('rocks'), found('stones granite')]).toEqual([[], [], [rocks]]);

  await deleteNote(ws, rocks);
  await restoreNote(ws, gone);
  await ws.queue.onIdle();
  await new Promise(setImmediate);
  expect([found('granite'), found('quartz')]).toEqual([[], [gone]]);
});

test('a rename follows links to headings, and tells them from a title with #', async () => {
  const { ws } = await testWorkspace();
  const bug = await createNote(ws, { title: 'Bug' });
  await createNote(ws, { title: 'Bug #12' });
  const log = await createNote(ws, { title: 'Log', body: '[[Bug#Cause]] [[Bug #12]]' });
  await renameNote(ws, bug, 'Fault');
  expect(await readBody(ws, log)).toBe('[[Fault#Cause]] [[Bug #12]]');
});

const withoutTimes = (text) => text.replace(/T\d\d:\d\d:\d\d(Z|[+-]\d\d:\d\d)/g, '');

test('an export holds every note and what was just typed, each under its title and dates', async () => {
  const { ws, clock } = await testWorkspace();
  await expect(fileOfAllNotes(ws)).rejects.toThrow('no notes to export');
  await createNote(ws, { title: 'Old', body: 'one\r\ntwo\r\n' });
  await deleteNote(ws, await createNote(ws, { title: 'Deleted', body: 'gone' }));
  await ensureDailyNote(ws, '2027-01-06');
  const typed = await createNote(ws, { title: 'Code: a/b' });
  clock.now += 24 * 60 * 60 * 1000;
  await openDraft(ws, typed);
  typeInDraft(ws, typed, '```js\nleft open');

  const { name, text } = await fileOfAllNotes(ws);
  expect(name).toBe('Notes 2027-01-07.md');
  expect(withoutTimes(text)).toBe(
    '# Code: a/b\n\n---\ncreated: 2027-01-06\nupdated: 2027-01-07\n---\n\n```js\nleft open\n```\n\n' +
      '# Old\n\n---\ncreated: 2027-01-06\nupdated: 2027-01-06\n---\n\none\ntwo\n',
  );
  expect((await fileOfNote(ws, typed)).name).toBe('Code- a-b.md');
});
