import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { NotesFolder } from '../../e2e/support/notesFolder';
import { MemoryFolder } from '../../src/sync/memoryFolder';
import { stagesOf } from '../../src/workspace/cards';
import { readAttachment } from '../../src/workspace/sync/attachments';
import { readNotices } from '../../src/workspace/sync/notices';
import { openSqlJsDatabase } from '../support/sqlJsDatabase';
import { attach, putText, syncDevice } from '../support/syncDevices';
import { boardOf, testWorkspace } from '../support/testWorkspace';

// Users have folders and databases like these. They must never be regenerated.
const ROOT = join(__dirname, '../cases/format-1');

function formatOneFolder() {
  const folder = new MemoryFolder();
  for (const path of new NotesFolder(ROOT).list()) folder.put(path, readFileSync(join(ROOT, path)));
  return folder;
}

test('a folder in format 1 opens whole, and opening it writes nothing', async () => {
  const folder = formatOneFolder();
  const before = new Map(folder.files);
  const device = await syncDevice(folder, 'reader');
  await device.sync();
  const { ws } = device;
  const { habit, check, hidden, savedLink, attachment } = ws.records;

  expect(device.skipped()).toEqual({});
  expect(folder.files).toEqual(before);
  expect(device.titles()).toEqual(['2027-01-06', 'Jobs', 'Pond', 'Trip: Cádiz']);
  expect(device.noteCalled('Trip: Cádiz')).toMatchObject({
    fontFamily: 'Lora',
    editedBy: 'a-000000',
  });
  expect([...ws.notes.values()].find(({ title }) => title === 'Scrap').presence).toBe('deleted');
  expect([...ws.notes.values()].find(({ title }) => title === 'Lost').presence).toBe('missing');
  expect(await device.body('2027-01-06')).toBe('blue');
  expect(await device.versions('2027-01-06')).toEqual({ red: 'conflict', blue: 'snapshot' });
  expect(boardOf(ws)).toEqual({
    'To do': ['Paint hall'],
    Doing: ['Oil gate', 'Dredge'],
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
  expect(ws.records.entitlement.get('ios').kind).toBe('lifetime');
  expect((await readNotices(ws)).conflicts).toEqual([]);
  const drawing = await readAttachment(ws, folder, [...attachment.keys()][0]);
  expect(Buffer.from(drawing).toString()).toMatch(/^<svg/);
});

test('a database in format 1 opens whole, and what was waiting in it reaches the folder', async () => {
  const db = await openSqlJsDatabase();
  await db.execAsync(readFileSync(`${ROOT}.sql`, 'utf8'));
  const folder = formatOneFolder();
  const old = await attach(await testWorkspace({ name: 'later', db }), folder);
  const board = {
    'To do': ['Ask [[Jobs]]'],
    Doing: ['Oil gate', 'Dredge', 'Paint hall'],
    Waiting: ['Book van'],
    Done: [],
  };
  expect(old.ws).toMatchObject({ deviceId: 'd-000000', status: { skippedRows: [] } });
  expect(boardOf(old.ws)).toEqual(board);
  // Rows hold notes and tasks as JSON, so a field that either has gained needs a migration.
  const fieldsOf = ({ ws }) =>
    [ws.notes, ws.tasks].map((map) => Object.keys([...map.values()][0]).sort());
  const storedFields = fieldsOf(old);

  await old.sync();
  const fresh = await syncDevice(folder, 'fresh');
  await fresh.sync();
  expect(storedFields).toEqual(fieldsOf(fresh));
  expect(boardOf(fresh.ws)).toEqual(board);
  expect(fresh.noteCalled('Trip: Cádiz')).toEqual({
    ...old.noteCalled('Trip: Cádiz'),
    excerpt: expect.any(String),
  });
  expect(await fresh.versions('Trip: Cádiz')).toEqual(await old.versions('Trip: Cádiz'));
  expect(fresh.ws.records).toEqual(old.ws.records);
  expect([...(await readAttachment(fresh.ws, folder, 'd-000007'))]).toEqual([1, 2, 3]);
});

test('a kind of record or a field that a later release adds is passed over in silence', async () => {
  const folder = new MemoryFolder();
  const lines = [
    { kind: 'reminder', key: 'r', value: { at: 9 } },
    {
      kind: 'savedLink',
      key: 'l',
      value: { url: 'https://a.test/', title: 'A', savedAt: 1, x: 1 },
    },
  ].map((record) => `${JSON.stringify({ ...record, stamp: 1, device: 'x' })}\n`);
  putText(folder, '.app/x/records-000001.jsonl', lines.join(''));
  const device = await syncDevice(folder, 'a');
  await device.sync();
  expect(device.skipped()).toEqual({});
  expect(device.ws.records.savedLink.get('l').title).toBe('A');
});
