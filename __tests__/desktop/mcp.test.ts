import { Client } from '@modelcontextprotocol/client';
import { StdioClientTransport } from '@modelcontextprotocol/client/stdio';
import { spawnSync } from 'node:child_process';
import { NotesFolder } from '../../e2e/support/notesFolder';
import { BUILT_PROGRAM } from '../../e2e/support/program';
import { cardKeysOf } from '../../src/domain/board/placement';
import { DEFAULT_STAGES } from '../../src/domain/board/stages';
import { logPath } from '../../src/sync/format/layout';
import { writeNoteFile } from '../../src/sync/format/noteFile';
import { appendToLog } from '../../src/sync/format/recordLog';

const header = { id: 'home', title: 'Home: jobs', created: 1, updated: 2, by: 'a', seen: { a: 1 } };
const HOME = '- [ ] Call plumber @2027-01-07\n  Mornings\n- [ ] Trim hedge\n- [x] Mend sock\n';
const homeFile = writeNoteFile(header, HOME);

function moveLog(device, text, stageId, stamp) {
  const [key] = cardKeysOf('home', [{ text }]);
  const value = { stageId, rank: 'a0', done: false, completedAt: null, lastOpen: null };
  return appendToLog('', [{ kind: 'card', key, value, stamp, device }])[0];
}

let folder, client;
beforeEach(async () => {
  folder = new NotesFolder();
  folder.write({
    'Home- jobs.md': homeFile,
    'Work/Café.md': '\ufeffQuartz worktop\r\n```\r\n- [ ] not a task\r\n```\r\n',
    '.trash/Old.md': '- [ ] quartz',
    [logPath('a', 1)]: moveLog('a', 'Trim hedge', 'doing', 20),
    [logPath('b', 1)]: moveLog('b', 'Trim hedge', 'todo', 10),
  });
  client = new Client({ name: 'test', version: '1' });
  const args = [BUILT_PROGRAM, 'mcp', '--folder', folder.path];
  await client.connect(new StdioClientTransport({ command: process.execPath, args }));
});
afterEach(async () => {
  await client.close();
  folder.remove();
});

async function ask(name, args = {}) {
  const { content, isError } = await client.callTool({ name, arguments: args });
  return isError ? { error: content[0].text } : JSON.parse(content[0].text);
}
const placed = async (args) => (await ask('list_tasks', args)).tasks.map((t) => [t.text, t.stage]);

test('offers four read-only tools, and using them changes no file', async () => {
  const before = folder.list().map((path) => [path, folder.read(path)]);
  const { tools } = await client.listTools();
  expect(tools.map(({ name }) => name).sort()).toEqual([
    'list_notes',
    'list_tasks',
    'read_note',
    'search_notes',
  ]);
  expect(tools.every((tool) => tool.annotations.readOnlyHint)).toBe(true);
  await Promise.all([ask('list_notes'), ask('list_tasks'), ask('read_note', { id: 'home' })]);
  expect(folder.list().map((path) => [path, folder.read(path)])).toEqual(before);
});

test('lists, finds and reads notes, a page at a time', async () => {
  const first = await ask('list_notes', { limit: 1 });
  expect(first).toMatchObject({ total: 2, notes: [{ title: 'Café', folder: 'Work' }] });
  expect(await ask('list_notes', { offset: first.nextOffset })).toMatchObject({
    nextOffset: null,
    notes: [{ id: 'home', title: 'Home: jobs' }],
  });
  expect((await ask('search_notes', { query: 'quartz cafe' })).notes).toEqual([
    { id: first.notes[0].id, title: 'Café', snippet: expect.stringContaining('Quartz worktop') },
  ]);
  expect((await ask('read_note', { id: 'home' })).body).toBe(HOME);

  const long = `a${'🌱'.repeat(30_000)}`;
  folder.write({ 'Long.md': long });
  const [{ id }] = (await ask('search_notes', { query: 'long' })).notes;
  const start = await ask('read_note', { id });
  const end = await ask('read_note', { id, offset: start.nextOffset });
  expect([start.body.isWellFormed(), start.body + end.body]).toEqual([true, long]);
});

test('gives each task the stage that the board shows, and follows changes', async () => {
  expect((await ask('list_tasks', { dueBy: '2027-01-07' })).tasks).toEqual([
    expect.objectContaining({ dueDate: '2027-01-07', nestedLines: 'Mornings', noteId: 'home' }),
  ]);
  expect(await placed()).toEqual([
    ['Call plumber', 'To do'],
    ['Trim hedge', 'Doing'],
    ['Mend sock', 'Done'],
  ]);

  const value = { ...DEFAULT_STAGES[1], name: 'Under way' };
  const renamed = { kind: 'stage', key: 'doing', value, stamp: 30, device: 'c' };
  folder.write({ [logPath('c', 1)]: appendToLog('', [renamed])[0] });
  expect(await placed({ stage: 'under WAY' })).toEqual([['Trim hedge', 'Under way']]);

  folder.write({ 'Home- jobs.md': writeNoteFile(header, HOME.replace('[ ] Trim', '[x] Trim')) });
  expect(await placed({ status: 'done' })).toContainEqual(['Trim hedge', 'Done']);
});

test('a note whose header another program removed keeps its cards', async () => {
  const record = { kind: 'stripped', key: 'home- jobs.md', value: 'home', stamp: 30, device: 'c' };
  folder.write({ 'Home- jobs.md': HOME });
  await ask('list_tasks');
  folder.write({ [logPath('c', 1)]: appendToLog('', [record])[0] });
  expect(await placed({ stage: 'Doing' })).toEqual([['Trim hedge', 'Doing']]);
});

test("a provider's copy is no second note, and a bad file stops nothing", async () => {
  folder.write({ 'Home- jobs (conflict).md': homeFile, 'Latin.md': Buffer.from([0xe9]) });
  expect(await ask('list_notes')).toMatchObject({
    total: 2,
    skipped: [{ path: 'Latin.md', cause: expect.stringContaining('UTF-8') }],
  });
});

test('says why it cannot answer', async () => {
  expect((await ask('read_note', { id: '.trash/Old.md' })).error).toMatch(/No note has that id/);
  expect((await ask('list_tasks', { stage: 'Soon' })).error).toMatch(/To do, Doing, Done/);
  expect((await ask('list_notes', { limit: 0 })).error).toMatch(/limit/);
  folder.write({ '.app/format-99': '' });
  expect((await ask('list_notes')).error).toMatch(/newer version/);
});

test('ends when its client hangs up', () => {
  const args = [BUILT_PROGRAM, 'mcp', '--folder', folder.path];
  const { status, stdout } = spawnSync(process.execPath, args, { input: '', timeout: 30_000 });
  expect([status, String(stdout)]).toEqual([0, '']);
});
