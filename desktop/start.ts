import { getRequestListener } from '@hono/node-server';
import { dirname, join } from 'node:path';
import { SECRET_PARAMETER } from '../src/platform/host/protocol';
import { lastingToken } from './appData';
import { announce, withdraw } from './launch/instances';
import { listen } from './launch/listen';
import { openWindow } from './launch/openWindow';
import { issueTicket } from './launch/tickets';
import { makeUsual, serveFolder, usualFolder } from './servedFolder';
import { createApp } from './server/app';

export interface StartOptions {
  folder?: string;
  port?: number;
  open: boolean;
  sandboxStore?: boolean;
}

/** Serves the app, or if this folder is served already, only opens another window on it. */
export async function start(script: string, options: StartOptions) {
  let served = await serveFolder(options.folder ?? usualFolder());
  const secret = await lastingToken('secret');
  const { port, server } = await listen(served.folder.id, options.port);

  if (server) {
    const app = createApp({
      secret,
      port,
      served: () => served,
      script,
      webRoot: join(dirname(script), 'web'),
      sandboxStore: options.sandboxStore ?? false,
      async onSwitch(next) {
        served = next;
        await announce(port, next.folder.id);
        if (options.folder === undefined) await makeUsual(next.folder);
      },
    });
    server.on('request', getRequestListener(app.fetch));
    await announce(port, served.folder.id);
    process.on('exit', () => withdraw(port));
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());
  }

  const address = (key: string) => `http://127.0.0.1:${port}/?${SECRET_PARAMETER}=${key}`;
  console.log(`${server ? 'Notes folder' : 'Already running on'}: ${served.folder.label}`);
  console.log(`Ready: ${address(secret)}`);
  if (options.open) await openWindow(address(await issueTicket()));
}
