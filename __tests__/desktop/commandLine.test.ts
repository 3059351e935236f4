import { spawnSync } from 'node:child_process';
import { chmodSync } from 'node:fs';
import { join } from 'node:path';
import { NotesFolder } from '../../e2e/support/notesFolder';
import { BUILT_PROGRAM, Program, isolatedEnv } from '../../e2e/support/program';
import { version } from '../../package.json';

let program, home;
beforeEach(() => {
  program = new Program(null);
  home = new NotesFolder(program.home);
  program.folder = new NotesFolder(join(program.home, 'notes'));
});
afterEach(() => program.dispose());

const run = (args, env = {}) =>
  spawnSync(process.execPath, [BUILT_PROGRAM, ...args], {
    env: { ...isolatedEnv(home.path), ...env },
    cwd: home.path,
    encoding: 'utf8',
    timeout: 30_000,
  });

function expectOneLine(args, message) {
  const { status, stdout, stderr } = run(args);
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringMatching(message)]);
}

test('--version and --help', () => {
  expect(run(['--version']).stdout).toBe(`${version}\n`);
  expect(run(['--help']).stdout).toMatch(
    /--folder[^]*--port[^]*--no-open[^]*--sandbox-store[^]*mcp/,
  );
});

test.each([
  [['--foldr', 'x'], /unknown option '--foldr'.*--folder/],
  [['--port', '70000'], /whole number up to 65535/],
  [['--folder', ''], /needs a path/],
  [['stray'], /too many arguments/],
  [['--folder', 'file/notes', '--port', '0'], /Cannot keep notes in .*notes: /],
  [['mcp', '--folder', 'nowhere'], /no notes folder at nowhere/],
  [['mcp', '--folder', 'file'], /Cannot read the notes in file: /],
])('%j gets one clear line', (args, message) => {
  home.write({ file: '' });
  expectOneLine(args, message);
});

test('settings that cannot be read get one clear line', () => {
  home.write({ 'data/notes-habit-tracker': '', 'Library/Application Support': '' });
  expectOneLine(['--port', '0', '--no-open'], /Cannot keep settings in /);
});

test('a busy port gets one clear line', async () => {
  const { port } = new URL((await program.start()).url());
  expectOneLine(['--folder', 'other', '--port', port], `Port ${port} is already in use`);
});

test('a second launch on the same folder points at the first, and ends', async () => {
  await program.start();
  const second = run(['--folder', 'notes', '--no-open']);
  expect(second.status).toBe(0);
  expect(second.stdout).toContain(`Ready: ${program.url()}`);
});

test('the secret lasts, and the sandbox store is off unless asked for', async () => {
  const url = (await program.start()).url();
  expect(await (await fetch(url)).text()).toContain('"sandboxStore":true');
  await program.stop('SIGKILL');
  program.flags = [];
  await program.start();
  expect(await (await fetch(url)).text()).toContain('"sandboxStore":false');
});

(process.platform === 'win32' ? test.skip : test)(
  "the window's command line holds a ticket that works once, and not the secret",
  async () => {
    home.write({ browser: '#!/bin/sh\nprintf "%s\\n" "$@" > "$HOME/arguments"\n' });
    chmodSync(join(home.path, 'browser'), 0o700);
    await program.start();
    run(['--folder', 'notes'], { CHROME_PATH: join(home.path, 'browser') });

    const url = /^--app=(.*)/m.exec(home.read('arguments'))[1];
    expect(url).not.toBe(program.url());
    expect(await (await fetch(url)).text()).toContain('"pass"');
    expect(await (await fetch(url)).text()).not.toContain('"pass"');
  },
);
