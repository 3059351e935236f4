import { MemoryFolder } from '../../src/sync/memoryFolder';
import { moveCards } from '../../src/workspace/board/moveCards';
import { createNote } from '../../src/workspace/notes/createNotes';
import { putRecord } from '../../src/workspace/records';
import {
  addAttachment,
  deleteAttachment,
  packAttachments,
  readAttachment,
} from '../../src/workspace/sync/attachments';
import { transact } from '../../src/workspace/transact';
import { pathsIn, putText, syncDevice, twoDevices } from '../support/syncDevices';
import { boardOf, idOf, write } from '../support/testWorkspace';

const SOUND = new Uint8Array([0, 255, 13, 10, 0]);

const record = (ws, noteId) =>
  addAttachment(ws, { noteId, kind: 'audio', extension: 'm4a', durationSec: 2.4, bytes: SOUND });

/** A note with a card in Doing, a version and a recording. */
async function fill({ ws }, title) {
  const noteId = await createNote(ws, { title, body: 'draft' });
  await write(ws, noteId, `- [ ] ${title} task`);
  await moveCards(ws, [idOf(ws, `${title} task`)], { stageId: 'doing' });
  return record(ws, noteId);
}

async function expectRebuilt(folder, title, attachmentId) {
  const fresh = await syncDevice(folder, 'fresh');
  await fresh.sync();
  expect(boardOf(fresh.ws).Doing).toContain(`${title} task`);
  expect(await fresh.versions(title)).toMatchObject({ draft: 'snapshot' });
  expect(await readAttachment(fresh.ws, folder, attachmentId)).toEqual(SOUND);
}

test('turning cloud on later merges the device’s workspace with what is there', async () => {
  const { a: laptop, folder: cloud } = await twoDevices();
  const theirs = await fill(laptop, 'Laptop');
  await laptop.sync();
  const phone = await syncDevice(new MemoryFolder('device', Date.now, 'device'), 'phone');
  const ours = await fill(phone, 'Phone');
  await phone.sync();

  const moved = await phone.restart(cloud);
  await moved.sync();
  expect(moved.titles()).toEqual(['Laptop', 'Phone']);
  await expectRebuilt(cloud, 'Laptop', theirs);
  await expectRebuilt(cloud, 'Phone', ours);
});

test('bringing notes to another folder takes along what other devices made', async () => {
  const { a, b, folder, syncBoth } = await twoDevices({ 'Old/Plain.md': 'untouched' });
  const attachmentId = await fill(b, 'Tablet');
  await syncBoth();
  const before = pathsIn(folder);

  const next = new MemoryFolder('next');
  await packAttachments(a.ws, folder);
  await (await a.restart(next)).sync();
  expect(pathsIn(next)).toEqual(before);
  expect(pathsIn(folder)).toEqual(before);
  await expectRebuilt(next, 'Tablet', attachmentId);
});

test('an empty listing hides nothing, and a folder that was emptied is filled again', async () => {
  const { a, folder } = await twoDevices();
  await fill(a, 'Pond');
  await a.sync();
  const list = jest.spyOn(folder, 'list').mockResolvedValue([]);
  for (let round = 0; round < 3; round++) await expect(a.sync()).rejects.toThrow('incomplete');
  expect(a.titles()).toEqual(['Pond']);

  list.mockRestore();
  folder.files.clear();
  await a.sync();
  const fresh = await syncDevice(folder, 'fresh');
  await fresh.sync();
  expect(boardOf(fresh.ws).Doing).toEqual(['Pond task']);
});

test('a folder in a newer format is neither read nor written', async () => {
  const folder = new MemoryFolder();
  putText(folder, '.app/format-2', '');
  putText(folder, 'Theirs.md', 'later');
  const before = new Map(folder.files);
  const device = await syncDevice(folder, 'a');
  await fill(device, 'Ours');

  await expect(device.sync()).rejects.toThrow('Update the app');
  expect(folder.files).toEqual(before);
  expect(device.titles()).toEqual(['Ours']);
});

test('an attachment is there offline and after a restart, then travels, then goes', async () => {
  const { a, b, folder } = await twoDevices();
  folder.setFault('offline');
  const id = await record(a.ws, await createNote(a.ws));
  const restarted = await a.restart();
  expect(await readAttachment(restarted.ws, folder, id)).toEqual(SOUND);

  folder.setFault(null);
  await restarted.sync();
  await b.sync();
  expect(b.ws.records.attachment.get(id)).toMatchObject({ kind: 'audio', durationSec: 2 });
  expect(await readAttachment(b.ws, folder, id)).toEqual(SOUND);

  await deleteAttachment(b.ws, id);
  await b.sync();
  expect(pathsIn(folder)).toEqual(['Untitled.md']);
  await expect(readAttachment(restarted.ws, folder, id)).rejects.toThrow('not reached this device');
});

test('records fill logs of at most 64 KB, and a log that was cut short is made good', async () => {
  const { a, folder } = await twoDevices();
  await transact(a.ws, [], (tx) => {
    for (let day = 0; day < 3000; day++) putRecord(tx, 'check', `walk/${day}`, true);
  });
  await a.sync();
  const logs = [...folder.files.values()].filter(({ path }) => path.endsWith('.jsonl'));
  expect(logs.length).toBeGreaterThan(3);
  expect(Math.max(...logs.map(({ size }) => size))).toBeLessThanOrEqual(64 * 1024);

  folder.put(logs[0].path, logs[0].bytes.subarray(0, 1000));
  await a.sync();
  const fresh = await syncDevice(folder, 'fresh');
  await fresh.sync();
  expect(fresh.ws.records.check.size).toBe(3000);
  expect(fresh.skipped()).toEqual({});
});
