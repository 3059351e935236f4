import { Hono } from 'hono';
import { getMimeType } from 'hono/utils/mime';
import { readFileSync, readdirSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';
import {
  CONFIG_ELEMENT,
  ELSEWHERE_PATH,
  NOT_LET_IN_PATH,
  type PageConfig,
  SECRET_PARAMETER,
} from '../../src/platform/host/protocol';
import { noticePage } from './noticePage';

const HASHED = /[.-][0-9a-f]{32}[.@]/;

/** Held in memory, so that a rebuild or an upgrade cannot pull files from under an open page. */
function loadBuild(root: string) {
  const names = readdirSync(root, { recursive: true, encoding: 'utf8' });
  return new Map(
    names
      .filter((name) => statSync(join(root, name)).isFile())
      .map((name) => [`/${name.replaceAll(sep, '/')}`, readFileSync(join(root, name))]),
  );
}

/** The web build. Every path that is not one of its files is a route of the app. */
export function pageRoutes(
  webRoot: string,
  config: (secret?: string) => Omit<PageConfig, 'assets'>,
) {
  const files = loadBuild(webRoot);
  const template = String(files.get('/index.html'));
  files.delete('/index.html');

  function page(secret?: string) {
    const assets = [...files.keys()].filter(
      (path) => HASHED.test(path) && !template.includes(path),
    );
    const json = JSON.stringify({ ...config(secret), assets }).replaceAll('<', '\\u003c');
    const element = `<script type="application/json" id="${CONFIG_ELEMENT}">${json}</script>`;
    return template.replace('</head>', () => `${element}</head>`);
  }

  return new Hono()
    .get(ELSEWHERE_PATH, (c) => {
      const from = c.req.query('from') ?? '';
      const link = { label: 'Use here', to: /^\/\w/.test(from) ? from : '/' };
      return c.html(noticePage('Open in another window', 'Your work carries on there.', link));
    })
    .get(NOT_LET_IN_PATH, (c) => {
      const advice = 'Start Notes Habit Tracker again, or open the address after “Ready:”.';
      return c.html(noticePage('This browser is not let in yet', advice));
    })
    .get('*', (c) => {
      const path = c.req.path;
      const file = files.get(path);
      if (!file && /^\/(_expo|assets|api)\//.test(path)) return c.notFound();
      if (!file) return c.html(page(c.req.query(SECRET_PARAMETER)));
      // Besides the download, caching spares the compile: V8 keeps its code with the cached file.
      if (HASHED.test(path)) c.header('Cache-Control', 'private, max-age=31536000, immutable');
      return c.body(file, 200, { 'Content-Type': getMimeType(path) ?? 'application/octet-stream' });
    });
}
