import { moveCards } from '../../src/workspace/board/moveCards';
import { addStage } from '../../src/workspace/board/stageActions';
import { stagesOf } from '../../src/workspace/cards';
import {
  deleteNote,
  renameNote,
  restoreNote,
  setNoteFont,
} from '../../src/workspace/notes/changeNotes';
import { createNote, ensureDailyNote } from '../../src/workspace/notes/createNotes';
import { closeDraft, openDraft, saveDraft, typeInDraft } from '../../src/workspace/notes/drafts';
import { readNotices } from '../../src/workspace/sync/notices';
import { at, pathsIn, syncDevice, textOf, twoDevices } from '../support/syncDevices';
import { boardOf, idOf, write } from '../support/testWorkspace';

const NO_NOTICES = { conflicts: [], comebacks: [] };

async function sharing(title, body) {
  const devices = await twoDevices();
  const id = await createNote(devices.a.ws, { title, body });
  await devices.syncBoth();
  return { ...devices, id };
}

test('a note, its font and later edits travel both ways with no conflict', async () => {
  const { a, b, id, folder, syncBoth } = await sharing('Pond', 'reeds');
  expect(await b.body('Pond')).toBe('reeds');
  await write(b.ws, id, 'reeds and frogs');
  await setNoteFont(b.ws, id, 'Lora');
  await syncBoth();

  expect(await a.body('Pond')).toBe('reeds and frogs');
  expect(a.noteCalled('Pond')).toEqual(b.noteCalled('Pond'));
  expect(a.noteCalled('Pond')).toMatchObject({ fontFamily: 'Lora', dirty: false });
  expect(textOf(folder, 'Pond.md')).toMatch(/^---\nnotes-habit-tracker: .*\n---\nreeds and frogs$/);
  expect(await readNotices(a.ws)).toEqual(NO_NOTICES);
});

test('stages and each card’s place travel, and the folder alone rebuilds them', async () => {
  const { a, b, folder, syncBoth } = await sharing('Move', '- [ ] Van\n- [ ] Boxes\n- [ ] Keys');
  await addStage(a.ws, { name: 'Waiting' });
  const waiting = stagesOf(a.ws)[2].id;
  await moveCards(a.ws, [idOf(a.ws, 'Keys'), idOf(a.ws, 'Van')], { stageId: waiting });
  await moveCards(b.ws, [idOf(b.ws, 'Boxes')], { stageId: 'done' });
  await syncBoth();
  const fresh = await syncDevice(folder, 'c');
  await fresh.sync();

  const board = boardOf(a.ws);
  expect(board).toMatchObject({ 'To do': [], Done: ['Boxes'] });
  expect([...board.Waiting].sort()).toEqual(['Keys', 'Van']);
  expect(boardOf(b.ws)).toEqual(board);
  expect(boardOf(fresh.ws)).toEqual(board);
});

test.each(['.md', '.jsonl'])('a card keeps its stage when the %s file comes last', async (late) => {
  const { a, b, folder, clock } = await twoDevices();
  await createNote(a.ws, { title: 'Garden', body: '- [ ] Trim hedge' });
  await moveCards(a.ws, [idOf(a.ws, 'Trim hedge')], { stageId: 'doing' });
  await a.sync();
  const held = [...folder.files.values()].filter(({ path }) => path.endsWith(late));
  for (const { path } of held) folder.drop(path);
  clock.now = at(12);
  await b.sync();
  for (const { path, bytes } of held) folder.put(path, bytes);
  await b.sync();
  await a.sync();

  for (const { ws } of [a, b]) expect(boardOf(ws).Doing).toEqual(['Trim hedge']);
});

test('an offline phone that only opens Today leaves the laptop’s daily note alone', async () => {
  const { a: laptop, b: phone, clock, folder, syncBoth } = await twoDevices();
  await write(laptop.ws, await ensureDailyNote(laptop.ws, '2027-01-06'), 'Morning pages');
  clock.now = at(20);
  await ensureDailyNote(phone.ws, '2027-01-06');
  await phone.sync();
  expect(pathsIn(folder)).toEqual([]);
  await syncBoth();

  expect(phone.titles()).toEqual(['2027-01-06']);
  expect(await phone.body('2027-01-06')).toBe('Morning pages');
  expect(await readNotices(phone.ws)).toEqual(NO_NOTICES);
});

describe.each([
  ['a', 'b'],
  ['b', 'a'],
])('when %s syncs before %s', (first, second) => {
  async function meet(devices) {
    for (const name of [first, second, first]) await devices[name].sync();
  }

  test('a delete loses to an edit that it had not seen, with a notice', async () => {
    const devices = await sharing('Shed', 'paint');
    const { a, b, id, clock, folder } = devices;
    clock.now = at(9);
    await write(a.ws, id, 'paint\nnew roof');
    clock.now = at(9, 5);
    await deleteNote(b.ws, id);
    await meet(devices);

    for (const device of [a, b]) expect(await device.body('Shed')).toBe('paint\nnew roof');
    expect((await readNotices(b.ws)).comebacks).toEqual([id]);
    expect(pathsIn(folder)).toEqual(['Shed.md']);
  });

  test('the newer of two edits wins, and the other is an announced version on both', async () => {
    const devices = await sharing('Door', 'plain');
    const { a, b, id, clock } = devices;
    clock.now = at(10);
    await write(a.ws, id, 'red');
    clock.now = at(10, 2);
    await write(b.ws, id, 'blue');
    await meet(devices);

    for (const device of [a, b]) {
      expect(await device.body('Door')).toBe('blue');
      expect(await device.versions('Door')).toMatchObject({ red: 'conflict' });
      expect((await readNotices(device.ws)).conflicts).toHaveLength(1);
    }
  });

  test('equal bodies never conflict', async () => {
    const devices = await sharing('Door', 'plain');
    for (const { ws } of [devices.a, devices.b]) await write(ws, devices.id, 'green');
    await meet(devices);
    expect(await readNotices(devices.a.ws)).toEqual(NO_NOTICES);
  });

  test('two new notes with one title both stay', async () => {
    const devices = await twoDevices();
    await createNote(devices.a.ws, { title: 'List', body: 'eggs' });
    await createNote(devices.b.ws, { title: 'list', body: 'nails' });
    await meet(devices);
    for (const device of [devices.a, devices.b]) {
      expect([await device.body('List'), await device.body('list')]).toEqual(['eggs', 'nails']);
    }
  });
});

test('an edit from a clock that is a day behind still follows the text that it changed', async () => {
  const { a, b, id, clock, syncBoth } = await sharing('Door', 'plain');
  clock.now -= 24 * 3600_000;
  await write(b.ws, id, 'painted');
  await syncBoth();
  expect(await a.body('Door')).toBe('painted');
  expect(await readNotices(a.ws)).toEqual(NO_NOTICES);
});

test('a saved file that comes back leaves later typing alone', async () => {
  const { a, id, folder } = await sharing('Pie', '');
  await openDraft(a.ws, id);
  typeInDraft(a.ws, id, 'pear');
  await saveDraft(a.ws, id);
  await a.sync();
  typeInDraft(a.ws, id, 'pear tart');
  folder.put('Pie.md', folder.get('Pie.md').bytes);
  await a.sync();

  expect(a.ws.drafts.get(id).text).toBe('pear tart');
  expect(await readNotices(a.ws)).toEqual(NO_NOTICES);
  await closeDraft(a.ws, id);
});

test('an incoming edit never replaces unsaved typing, even from a clock that is ahead', async () => {
  const { a, b, id, clock } = await sharing('Pie', 'pear');
  await openDraft(a.ws, id);
  typeInDraft(a.ws, id, 'pear tart');
  clock.now = at(20);
  await write(b.ws, id, 'pear crumble');
  await b.sync();
  clock.now = at(9);
  await a.sync();
  await b.sync();

  expect(a.ws.drafts.get(id).text).toBe('pear tart');
  expect(await b.body('Pie')).toBe('pear tart');
  expect(await a.versions('Pie')).toMatchObject({ 'pear crumble': 'conflict' });
  await closeDraft(a.ws, id);
});

test('a rename, a delete and its undo each leave one file', async () => {
  const { a, b, id, folder, syncBoth } = await sharing('Pond', '- [ ] Dredge');
  await moveCards(a.ws, [idOf(a.ws, 'Dredge')], { stageId: 'doing' });
  const steps = [
    [() => renameNote(a.ws, id, 'Lake: north'), 'Lake- north.md', ['Lake: north']],
    [() => renameNote(a.ws, id, 'LAKE: north'), 'LAKE- north.md', ['LAKE: north']],
    [() => deleteNote(a.ws, id), '.trash/LAKE- north.md', []],
    [() => restoreNote(a.ws, id), 'LAKE- north.md', ['LAKE: north']],
  ];
  for (const [step, path, titles] of steps) {
    await step();
    await syncBoth();
    expect(pathsIn(folder)).toEqual([path]);
    expect(b.titles()).toEqual(titles);
  }
  expect(boardOf(b.ws).Doing).toEqual(['Dredge']);
  expect(await readNotices(b.ws)).toEqual(NO_NOTICES);
});

test('the folder keeps no more of a device’s versions than the cap', async () => {
  const { a, id, folder, clock } = await sharing('Diary', '');
  for (let day = 0; day < 55; day++) {
    clock.now += 60_000;
    await write(a.ws, id, `day ${day}`);
    await a.sync();
  }
  expect([...folder.files.keys()].filter((path) => path.includes('/versions/'))).toHaveLength(50);
});
