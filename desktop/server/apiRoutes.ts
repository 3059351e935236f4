import { Hono } from 'hono';
import * as z from 'zod/mini';
import { ASSISTANT_IDS } from '../../src/domain/handOff/assistants';
import type { FolderDetails } from '../../src/platform/host/protocol';
import { type Folder, FolderError } from '../../src/sync/folder';
import { openInBrowser } from '../launch/openInBrowser';
import { type ServedFolder, switchFolder } from '../servedFolder';
import { runInTerminal } from '../terminal/runInTerminal';
import { folderRoutes } from './folderRoutes';

export interface ApiOptions {
  /** The folder that is served now. */
  served(): ServedFolder;
  onSwitch(served: ServedFolder): Promise<void>;
  /** The file that Node runs to start this program. */
  script: string;
}

const choiceSchema = z.object({ path: z.string(), bring: z.boolean() });
const handOffSchema = z.object({ assistant: z.enum(ASSISTANT_IDS), prompt: z.string() });
const linkSchema = z.object({ url: z.string() });

/** What a page with a pass may ask for, under /api/:workspace/:folder. */
export function apiRoutes({ served, onSwitch, script }: ApiOptions) {
  function details(): FolderDetails {
    const { workspaceId, folder } = served();
    const args = [script, 'mcp', '--folder', folder.label];
    const mcpCommand = { command: process.execPath, args };
    return { workspaceId, folderId: folder.id, folderPath: folder.label, mcpCommand };
  }

  return new Hono<{ Variables: { folder: Folder } }>()
    .use(async (c, next) => {
      const { workspaceId, folder } = served();
      // A page outlives the program. It must not pour its notes into the next launch's folder.
      if (c.req.param('workspace') !== workspaceId || c.req.param('folder') !== folder.id) {
        const message = 'The desktop program now has another folder open. This page keeps saving.';
        throw new FolderError('offline', message);
      }
      c.set('folder', folder);
      await next();
    })
    .route('/', folderRoutes)
    .post('/details', (c) => c.json(details()))
    .post('/choose', async (c) => {
      const { path, bring } = choiceSchema.parse(await c.req.json());
      await onSwitch(await switchFolder(served(), path, bring));
      return c.json(details());
    })
    .post('/terminal', async (c) => {
      const { assistant, prompt } = handOffSchema.parse(await c.req.json());
      return c.json(await runInTerminal(assistant, prompt));
    })
    .post('/browse', async (c) => {
      await openInBrowser(linkSchema.parse(await c.req.json()).url);
      return c.json(null);
    });
}
