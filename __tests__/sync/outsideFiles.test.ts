import { moveCards } from '../../src/workspace/board/moveCards';
import { deleteNote, renameNote, restoreNote } from '../../src/workspace/notes/changeNotes';
import { createNote } from '../../src/workspace/notes/createNotes';
import { readNotices } from '../../src/workspace/sync/notices';
import { syncRound } from '../../src/workspace/sync/syncRound';
import { pathsIn, putText, syncDevice, textOf, twoDevices } from '../support/syncDevices';
import { boardOf, idOf, write } from '../support/testWorkspace';

const OWN = '---\r\ntags: [home]\r\n---\r\n- [ ] Paint hall\r\n';

function moveFile(folder, from, to) {
  const { bytes } = folder.get(from);
  folder.drop(from);
  folder.put(to, bytes);
}

test('another program’s file stays byte for byte until its note is changed here', async () => {
  const { a, b, folder, syncBoth } = await twoDevices({ 'House/Jobs.md': OWN });
  await moveCards(a.ws, [idOf(a.ws, 'Paint hall')], { stageId: 'doing' });
  await syncBoth();
  expect(textOf(folder, 'House/Jobs.md')).toBe(OWN);
  expect(boardOf(b.ws).Doing).toEqual(['Paint hall']);

  await moveCards(a.ws, [idOf(a.ws, 'Paint hall')], { stageId: 'done' });
  await syncBoth();
  expect(pathsIn(folder)).toEqual(['House/Jobs.md']);
  const withoutOurs = textOf(folder, 'House/Jobs.md').replace(/notes-habit-tracker: .*\r\n/, '');
  expect(withoutOurs).toBe(OWN.replace('[ ]', '[x]'));
  expect(await b.versions('Jobs')).toEqual({ '- [ ] Paint hall\n': 'snapshot' });
});

test.each([
  ['keeps the header', (text) => text.replace('reeds', 'frogs')],
  ['drops the header', () => 'frogs'],
])('an outside edit that %s is applied, and not written back', async (_, edit) => {
  const { a, b, folder, syncBoth } = await twoDevices();
  const id = await createNote(a.ws, { title: 'Pond', body: 'reeds' });
  await syncBoth();
  const { tag } = putText(folder, 'Pond.md', edit(textOf(folder, 'Pond.md')));
  await syncBoth();
  expect(await b.body('Pond')).toBe('frogs');
  expect(await b.versions('Pond')).toEqual({ reeds: 'snapshot' });
  expect(folder.get('Pond.md').tag).toBe(tag);

  await write(b.ws, id, 'frogs and newts');
  await syncBoth();
  expect(await a.body('Pond')).toBe('frogs and newts');
  expect((await readNotices(a.ws)).conflicts).toEqual([]);
});

test.each(['before', 'after'])(
  'a file that lost its header keeps its cards on a new device, with the logs arriving %s it',
  async (order) => {
    const { a, folder, clock } = await twoDevices();
    const id = await createNote(a.ws, { title: 'Pond', body: '- [ ] Dredge' });
    await moveCards(a.ws, [idOf(a.ws, 'Dredge')], { stageId: 'doing' });
    await a.sync();
    putText(folder, 'Pond.md', '- [ ] Dredge\n- [ ] Plant reeds');
    await a.sync();

    const fresh = await syncDevice(folder, 'c', { now: clock.now + 1000 });
    if (order === 'after') {
      const logs = [...folder.files.values()].filter(({ path }) => path.endsWith('.jsonl'));
      for (const { path } of logs) folder.drop(path);
      await fresh.sync();
      for (const { path, bytes } of logs) folder.put(path, bytes);
    }
    await fresh.sync();
    expect(fresh.titles()).toEqual(['Pond']);
    expect(fresh.noteCalled('Pond').id).toBe(id);
    expect(boardOf(fresh.ws)).toMatchObject({ 'To do': ['Plant reeds'], Doing: ['Dredge'] });
    expect(textOf(folder, 'Pond.md')).toBe('- [ ] Dredge\n- [ ] Plant reeds');
  },
);

test('a note whose file vanished before any other device saw it can be restored on one', async () => {
  const { a, b, folder, syncBoth } = await twoDevices();
  const id = await createNote(a.ws, { title: 'Pond', body: '' });
  await write(a.ws, id, 'reeds');
  await a.sync();
  folder.drop('Pond.md');
  await syncBoth();
  expect(b.ws.notes.get(id)).toMatchObject({ title: 'Pond', presence: 'missing' });

  await restoreNote(b.ws, id);
  await syncBoth();
  for (const device of [a, b]) expect(await device.body('Pond')).toBe('reeds');
  expect((await readNotices(a.ws)).conflicts).toEqual([]);
});

test('a save never replaces an outside edit that it has not read', async () => {
  const { a, folder, clock } = await twoDevices({ 'Pond.md': 'reeds' });
  putText(folder, 'Pond.md', 'from the editor');
  clock.now += 1000;
  await write(a.ws, a.noteCalled('Pond').id, 'from the app');
  await syncRound(a.link);
  expect(textOf(folder, 'Pond.md')).toBe('from the editor');

  await a.sync();
  expect(await a.body('Pond')).toBe('from the app');
  expect(await a.versions('Pond')).toMatchObject({ 'from the editor': 'conflict' });
});

test('an edit of a half-arrived file does not pass for an edit of the whole', async () => {
  const { a, b, folder } = await twoDevices();
  const id = await createNote(a.ws, { title: 'Pond', body: 'reeds and frogs' });
  await a.sync();
  putText(folder, 'Pond.md', textOf(folder, 'Pond.md').slice(0, -10));
  await b.sync();
  await write(b.ws, id, 'reeds!');
  await b.sync();
  await a.sync();
  expect(await a.versions('Pond')).toMatchObject({ 'reeds and frogs': 'conflict' });
});

test('nor is the whole lost when another program first adds to the half-arrived file', async () => {
  const { a, b, folder } = await twoDevices();
  const id = await createNote(a.ws, { title: 'Pond', body: 'reeds and frogs' });
  await a.sync();
  putText(folder, 'Pond.md', `${textOf(folder, 'Pond.md').slice(0, -10)}, lilies and newts`);
  await b.sync();
  await write(b.ws, id, 'lilies');
  await b.sync();
  await a.sync();
  expect(await a.versions('Pond')).toHaveProperty(['reeds and frogs']);
});

describe.each([
  ['another program’s file', () => undefined],
  ['a file of ours', (a) => write(a.ws, a.noteCalled('Jobs').id, '- [ ] Paint hall\nsoon')],
])('%s', (_, prepare) => {
  async function withCardInDoing() {
    const devices = await twoDevices({ 'Jobs.md': OWN });
    const { a, clock, syncBoth } = devices;
    await prepare(a);
    await moveCards(a.ws, [idOf(a.ws, 'Paint hall')], { stageId: 'doing' });
    await syncBoth();
    clock.now += 1000;
    return devices;
  }

  test('keeps its cards and versions when it is moved and renamed', async () => {
    const { a, folder } = await withCardInDoing();
    const versions = await a.versions('Jobs');
    moveFile(folder, 'Jobs.md', 'House/Chores.md');
    await a.sync();
    const fresh = await syncDevice(folder, 'c');
    await fresh.sync();

    for (const device of [a, fresh]) {
      expect(device.titles()).toEqual(['Chores']);
      expect(device.noteCalled('Chores').folder).toBe('House');
      expect(boardOf(device.ws).Doing).toEqual(['Paint hall']);
      expect(await device.versions('Chores')).toEqual(versions);
    }
    expect([...a.ws.notes.values()].map((note) => note.presence)).not.toContain('missing');
  });

  test('hides its note only after two listings without it, and brings it back', async () => {
    const { a, folder } = await withCardInDoing();
    const { bytes } = folder.get('Jobs.md');
    folder.drop('Jobs.md');
    a.link.wantsListing = true;
    await syncRound(a.link);
    expect(a.titles()).toEqual(['Jobs']);
    await syncRound(a.link);
    expect(a.titles()).toEqual([]);
    expect(pathsIn(folder)).toEqual([]);

    folder.put('Jobs.md', bytes);
    await a.sync();
    expect(boardOf(a.ws).Doing).toEqual(['Paint hall']);
  });

  test('is written again by Restore', async () => {
    const { a, b, folder, syncBoth } = await withCardInDoing();
    const { id } = a.noteCalled('Jobs');
    folder.drop('Jobs.md');
    await syncBoth();
    await restoreNote(a.ws, id);
    await syncBoth();
    expect(boardOf(b.ws).Doing).toEqual(['Paint hall']);
  });

  test('goes to the trash, and a new file of its name is a note again', async () => {
    const { a, b, folder, syncBoth } = await withCardInDoing();
    await deleteNote(a.ws, a.noteCalled('Jobs').id);
    await syncBoth();
    expect(pathsIn(folder)).toEqual(['.trash/Jobs.md']);
    expect([...b.ws.notes.values()].map((note) => note.presence)).toEqual(['deleted']);

    putText(folder, 'Jobs.md', 'new list');
    const fresh = await syncDevice(folder, 'c');
    for (const device of [a, b, fresh]) {
      await device.sync();
      expect(await device.body('Jobs')).toBe('new list');
    }
  });
});

test('a file that the user takes back out of the trash is a note again', async () => {
  const { a, folder } = await twoDevices({ 'Pond.md': 'reeds' });
  await deleteNote(a.ws, a.noteCalled('Pond').id);
  await a.sync();
  moveFile(folder, '.trash/Pond.md', 'Pond.md');
  await a.sync();
  expect(await a.body('Pond')).toBe('reeds');
});

test('a new file may take the name that a renamed note started with', async () => {
  const { a, b, folder, syncBoth } = await twoDevices({ 'Untitled.md': 'first' });
  await renameNote(a.ws, a.noteCalled('Untitled').id, 'Ideas');
  await a.sync();
  putText(folder, 'Untitled.md', 'second');
  await syncBoth();
  for (const device of [a, b]) {
    expect([await device.body('Ideas'), await device.body('Untitled')]).toEqual([
      'first',
      'second',
    ]);
  }
});

test('an identical copy is left alone, and an edited one is a note of its own', async () => {
  const { a, folder } = await twoDevices();
  const id = await createNote(a.ws, { title: 'Pond', body: 'reeds' });
  await a.sync();
  const copy = textOf(folder, 'Pond.md');
  putText(folder, 'Pond copy.md', copy);
  await a.sync();
  await write(a.ws, id, 'reeds and frogs');
  await a.sync();
  expect(a.titles()).toEqual(['Pond']);
  expect(textOf(folder, 'Pond copy.md')).toBe(copy);

  putText(folder, 'Pond copy.md', `${copy} and newts`);
  await a.sync();
  expect(await a.body('Pond copy')).toBe('reeds and newts');
  expect(await a.body('Pond')).toBe('reeds and frogs');
});

test('a bad file is skipped with its cause and left untouched, and the rest load', async () => {
  const { a, folder } = await twoDevices({
    'Good.md': 'fine',
    'Latin.md': Buffer.from('café', 'latin1'),
    'Huge.md': 'a'.repeat(5 * 1024 * 1024),
    'Tasks.md': '- [ ] a\n'.repeat(10_001),
    '.app/x/records-000001.jsonl': `nonsense\n${JSON.stringify({ kind: 'check', key: 'k', value: true, stamp: 1, device: 'x' })}\n`,
  });
  await createNote(a.ws, { title: 'Latin', body: 'mine' });
  await a.sync();

  expect(a.titles()).toEqual(['Good', 'Latin']);
  expect(a.ws.records.check.get('k')).toBe(true);
  expect((await a.restart()).skipped()).toEqual({
    'Latin.md': expect.stringContaining('UTF-8'),
    'Huge.md': expect.stringContaining('2 MB'),
    'Tasks.md': expect.stringContaining('10,000'),
    '.app/x/records-000001.jsonl': expect.stringContaining('Line 1'),
  });
  expect(Buffer.from(folder.get('Latin.md').bytes).toString('latin1')).toBe('café');
});
