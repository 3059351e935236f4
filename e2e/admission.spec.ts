import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync } from 'node:fs';
import { type IncomingHttpHeaders, createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { delimiter, join } from 'node:path';
import { expect, test } from './support/fixtures';
import { NotesFolder } from './support/notesFolder';
import { isolatedEnv } from './support/program';

test('the Ready address lets a browser in for good, and tells other local servers nothing', async ({
  app,
  page,
}) => {
  app.folder.write({ 'Home.md': '- [ ] Call plumber' });
  await app.open();

  const heard: IncomingHttpHeaders[] = [];
  const neighbour = createServer((request, response) => {
    heard.push(request.headers);
    response.end('Neighbour');
  }).listen(0, '127.0.0.1');
  await once(neighbour, 'listening');
  await page.goto(`http://127.0.0.1:${(neighbour.address() as AddressInfo).port}`);
  neighbour.close();
  expect(JSON.stringify(heard)).toContain('user-agent');
  expect(JSON.stringify(heard)).not.toMatch(/cookie|authorization/);
  expect(await page.evaluate(() => localStorage.length)).toBe(0);

  await page.goto(new URL('/todos/board', app.program.url()).href);
  await expect(page.getByTestId('board-card')).toHaveCount(1);
  await page.reload();
  app.folder.write({ 'Work.md': '- [ ] Send plan' });
  await expect(page.getByTestId('board-card')).toHaveCount(2);
});

test('a browser that has not shown the secret is told how to get in', async ({ app, browser }) => {
  await app.program.start();
  const stranger = await browser.newPage();
  await stranger.goto(new URL('/todos/board', app.program.url()).href, { waitUntil: 'commit' });
  await expect(stranger.getByText('This browser is not let in yet')).toBeVisible();
  await stranger.close();
});

test("the app window opens links in the user's own browser", async ({ app, page }) => {
  test.skip(process.platform === 'win32', 'The stand-ins are shell scripts.');
  const { program } = app;
  const home = new NotesFolder(program.home);
  for (const name of ['chromium', 'xdg-open', 'open']) {
    const log = name === 'chromium' ? 'window' : 'opened';
    home.write({ [`bin/${name}`]: `#!/bin/sh\nprintf '%s\\n' "$@" > "$HOME/${log}"\n` });
    chmodSync(join(home.path, 'bin', name), 0o700);
  }
  const PATH = join(home.path, 'bin') + delimiter + process.env.PATH;
  program.env = { PATH, CHROME_PATH: '' };
  await program.start();
  execFileSync(process.execPath, [program.script, '--folder', app.folder.path], {
    env: { ...isolatedEnv(home.path), ...program.env },
  });
  await page.goto(/^--app=(.*)/m.exec(home.read('window')!)![1]!);
  await page.waitForURL('**/today');

  const url = 'https://soup.example/?serves=4&note=$(salt);';
  await page.goto(new URL('/links', page.url()).href);
  await page.getByRole('button', { name: 'Add link', exact: true }).click();
  await page.getByLabel('URL').fill(url);
  await page.getByLabel('Title').fill('Soup');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByText('Soup', { exact: true }).click();
  await expect.poll(() => home.read('opened')).toBe(`${url}\n`);
  expect(page.context().pages()).toHaveLength(1);
});
