import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { NotesFolder } from '../../e2e/support/notesFolder';
import { MemoryFolder } from '../../src/sync/memoryFolder';
import { stagesOf } from '../../src/workspace/cards';
import { readAttachment } from '../../src/workspace/sync/attachments';
import { syncDevice } from '../support/syncDevices';
import { boardOf } from '../support/testWorkspace';

// Users have folders like this one. It must never be regenerated.
const ROOT = join(__dirname, '../cases/format-1');

test('a folder in format 1 opens whole, and opening it writes nothing', async () => {
  const folder = new MemoryFolder();
  for (const path of new NotesFolder(ROOT).list()) folder.put(path, readFileSync(join(ROOT, path)));
  const before = new Map(folder.files);
  const device = await syncDevice(folder, 'reader');
  await device.sync();
  const { ws } = device;
  const { habit, check, hidden, savedLink, attachment } = ws.records;

  expect(device.skipped()).toEqual({});
  expect(folder.files).toEqual(before);
  expect(device.titles()).toEqual(['2027-01-06', 'Jobs', 'Trip: Cádiz']);
  expect(device.noteCalled('Trip: Cádiz')).toMatchObject({
    fontFamily: 'Lora',
    editedBy: 'a-000000',
  });
  expect([...ws.notes.values()].find(({ title }) => title === 'Scrap').presence).toBe('deleted');
  expect(await device.body('2027-01-06')).toBe('blue');
  expect(await device.versions('2027-01-06')).toEqual({ red: 'conflict', blue: 'snapshot' });
  expect(boardOf(ws)).toEqual({
    'To do': ['Paint hall'],
    Doing: ['Oil gate'],
    Waiting: ['Book van'],
    Done: ['Renew passport'],
  });
  expect(stagesOf(ws)[2].limit).toBe(3);
  expect([...habit.values()]).toMatchObject([
    { name: 'Walk', schedules: [{ weekdays: [1, 3, 5] }] },
  ]);
  expect([...check]).toEqual([[`${[...habit.keys()][0]}/2027-01-06`, true]]);
  expect([...hidden]).toEqual([['folder:Archive', true]]);
  expect([...savedLink.values()]).toMatchObject([
    { url: 'https://example.com/vans', title: 'Vans' },
  ]);
  const drawing = await readAttachment(ws, folder, [...attachment.keys()][0]);
  expect(Buffer.from(drawing).toString()).toMatch(/^<svg/);
});
