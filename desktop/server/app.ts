import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';
import * as z from 'zod/mini';
import { ASSISTANT_IDS } from '../../src/domain/handOff/assistants';
import { Refusal, messageOf } from '../../src/domain/refusal';
import type { Failure } from '../../src/platform/host/protocol';
import { type Folder, FolderError } from '../../src/sync/folder';
import { type ServedFolder, switchFolder } from '../servedFolder';
import { runInTerminal } from '../terminal/runInTerminal';
import { folderRoutes } from './folderRoutes';
import { guard } from './guard';
import { pageRoutes } from './pageRoutes';

export interface AppOptions {
  secret: string;
  port: number;
  served: ServedFolder;
  webRoot: string;
  /** The file that Node runs to start this program. */
  script: string;
  sandboxStore: boolean;
  onSwitch(served: ServedFolder): Promise<void>;
}

const choiceSchema = z.object({ path: z.string(), bring: z.boolean() });
const handOffSchema = z.object({ assistant: z.enum(ASSISTANT_IDS), prompt: z.string() });

const LOCAL = ["'self'", 'data:', 'blob:'];
const headers = secureHeaders({
  strictTransportSecurity: false,
  // With 'no-referrer', browsers may send "Origin: null" on our own requests.
  referrerPolicy: 'same-origin',
  contentSecurityPolicy: {
    defaultSrc: LOCAL,
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    objectSrc: ["'none'"],
    frameSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
});

export function createApp(options: AppOptions) {
  let { served } = options;

  const config = () => ({
    workspaceId: served.workspaceId,
    folderId: served.folder.id,
    folderPath: served.folder.label,
    sandboxStore: options.sandboxStore,
    mcpCommand: {
      command: process.execPath,
      args: [options.script, 'mcp', '--folder', served.folder.label],
    },
  });

  const api = new Hono<{ Variables: { folder: Folder } }>()
    // A page outlives the program. It must not pour its notes into the next launch's folder.
    .use(async (c, next) => {
      const { workspace, folder } = c.req.param() as Record<string, string>;
      if (workspace !== served.workspaceId || folder !== served.folder.id) {
        const message = 'The desktop program now has another folder open. This page keeps saving.';
        throw new FolderError('offline', message);
      }
      c.set('folder', served.folder);
      await next();
    })
    .route('/', folderRoutes)
    .post('/choose', async (c) => {
      const { path, bring } = choiceSchema.parse(await c.req.json());
      served = await switchFolder(served, path, bring);
      await options.onSwitch(served);
      return c.json(config());
    })
    .post('/terminal', async (c) => {
      const { assistant, prompt } = handOffSchema.parse(await c.req.json());
      return c.json(await runInTerminal(assistant, prompt));
    });

  return new Hono()
    .use(headers)
    .use((c, next) => {
      c.header('Cache-Control', 'no-store');
      return next();
    })
    .use(guard(options.secret, options.port))
    .route('/api/:workspace/:folder', api)
    .route('/', pageRoutes(options.webRoot, config))
    .onError((error, c) => {
      const fault = error instanceof FolderError ? error.fault : 'failed';
      const failure: Failure = { fault, message: messageOf(error) };
      return c.json(failure, error instanceof FolderError || error instanceof Refusal ? 409 : 400);
    });
}
