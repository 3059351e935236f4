import { statSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { NotesFolder } from '../../e2e/support/notesFolder';
import { Program } from '../../e2e/support/program';

let program, origin, authorization, config;

/** Not fetch, which will not let a caller set Host. */
const send = (path, headers = {}, body = undefined) =>
  new Promise((resolve, reject) => {
    const method = body === undefined ? 'GET' : 'POST';
    const { hostname, port } = new URL(origin);
    request({ hostname, port, path, method, headers, agent: false }, async (response) =>
      resolve({
        status: response.statusCode,
        headers: response.headers,
        body: await text(response),
      }),
    )
      .on('error', reject)
      .end(body);
  });
const api = (action) => `/api/${config.workspaceId}/${config.folderId}/${action}`;
const call = (action, question = null) =>
  send(api(action), { authorization, origin }, JSON.stringify(question));
const configIn = (page) => JSON.parse(/id="desktop-config">(.*?)<\/script>/.exec(page.body)[1]);

beforeEach(async () => {
  program = new Program(null);
  program.folder = new NotesFolder(join(program.home, 'notes'));
  program.folder.write({ 'Diary.md': 'dear diary' });
  await program.start();
  const url = new URL(program.url());
  origin = url.origin;
  const page = await send(url.pathname + url.search);
  config = configIn(page);
  authorization = `Bearer ${config.admission.pass}`;
});
afterEach(() => program.dispose());

test('every route is the page, under a policy that names no other origin', async () => {
  const page = await send('/todos/board');
  expect(configIn(page).workspaceId).toBe(config.workspaceId);
  expect(page.headers['cache-control']).toBe('no-store');
  expect(page.headers['content-security-policy']).toMatch(/^default-src 'self' data: blob:;/);
  expect(page.headers['content-security-policy']).not.toMatch(/https?:|\*|'unsafe-eval'/);

  const script = await send(/<script src="(.*?)"/.exec(page.body)[1]);
  expect(script.headers['cache-control']).toContain('immutable');
});

test('without the secret, the page holds neither a pass nor a path', async () => {
  for (const path of ['/', '/?secret=', '/?secret=wrong', `/?secret=${'0'.repeat(32)}`]) {
    const { body } = await send(path);
    expect(body).not.toContain(config.admission.pass);
    expect(body).not.toContain(program.home);
  }
  expect(JSON.parse((await call('details')).body).folderPath).toBe(program.folder.path);
});

test('answers only its own page', async () => {
  const read = (headers) => send(api('read'), headers, '["Diary.md"]');
  expect((await read({ authorization, origin })).body).toContain('dear diary');

  const refusals = [
    [401, await send(api('changes'))],
    [401, await send(api('changes?pass=wrong'))],
    [401, await send(api('details'), { origin }, 'null')],
    [401, await read({ origin })],
    [401, await read({ origin, authorization: `${authorization}0` })],
    [403, await read({ authorization })],
    [403, await read({ authorization, origin: 'null' })],
    [403, await read({ authorization, origin: 'http://127.0.0.1:1' })],
    [403, await read({ authorization, origin, host: 'notes.example' })],
    [403, await send('/', { authorization, host: 'notes.example' })],
    [403, await send(api('changes'), { authorization, 'sec-fetch-site': 'same-site' })],
    [
      403,
      await send('/', { authorization, 'sec-fetch-site': 'same-site', 'sec-fetch-dest': 'iframe' }),
    ],
  ];
  for (const [status, response] of refusals) {
    expect(response.status).toBe(status);
    expect(response.body).not.toMatch(/diary|workspaceId/);
  }
});

test('serves no file from outside the build', async () => {
  for (const path of ['/assets/../../cli.mjs', '/assets/..%2f..%2fcli.mjs', '/../cli.mjs']) {
    expect((await send(path)).body).not.toContain('createRequire');
  }
});

test('a malformed call is refused, and the program carries on', async () => {
  expect((await send(api('read'), { authorization, origin }, '{')).status).toBe(400);
  expect((await call('move', { from: 1 })).status).toBe(400);
  expect((await call('terminal', { assistant: 'sh', prompt: '' })).status).toBe(400);
  for (const url of ['file:///', 'Diary.md', '--help']) {
    expect((await call('browse', { url })).body).toContain('Only an http or https address');
  }
  expect(JSON.parse((await call('list')).body)).toHaveLength(1);
});

test('a page left over from another folder cannot write into this one', async () => {
  await program.stop();
  program.folder = new NotesFolder(join(program.home, 'other'));
  await program.start();
  const response = await send(`${api('write')}?path=A.md`, { authorization, origin }, 'text');
  expect(JSON.parse(response.body).fault).toBe('offline');
  expect(program.folder.list()).toEqual([]);
});

test('"Bring my notes" takes the database along, and "Open separately" does not', async () => {
  const { workspaceId } = config;
  const choose = async (path, bring) => JSON.parse((await call('choose', { path, bring })).body);
  expect((await choose('relative', true)).message).toMatch(/full path/);
  expect((await choose(join(program.folder.path, 'inner'), true)).message).toMatch(/inside/);

  config = await choose(join(program.home, 'cloud'), true);
  expect(config).toMatchObject({ workspaceId, folderPath: join(program.home, 'cloud') });
  config = await choose(program.folder.path, false);
  expect(config.workspaceId).not.toBe(workspaceId);
  expect((await choose(join(program.home, 'cloud'), false)).workspaceId).toBe(workspaceId);
});

(process.platform === 'linux' ? test : test.skip)('only this user can read the secret', () => {
  expect(statSync(join(program.home, 'data/notes-habit-tracker/secret')).mode & 0o077).toBe(0);
});
