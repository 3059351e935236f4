import { McpServer } from '@modelcontextprotocol/server';
import { serveStdio } from '@modelcontextprotocol/server/stdio';
import { realpathSync, statSync } from 'node:fs';
import { name, version } from '../../package.json';
import { Refusal } from '../../src/domain/refusal';
import { diskFolder } from '../folder/diskFolder';
import { expandHome } from '../folder/prepareFolder';
import { usualFolder } from '../servedFolder';
import { openLibrary } from './library';
import { addNoteTools } from './noteTools';
import { addTaskTools } from './taskTools';

/** Answers an MCP client on stdin and stdout, until it hangs up. */
export function serveMcp(folder = usualFolder()) {
  const path = expandHome(folder);
  if (!statSync(path, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Refusal(`There is no notes folder at ${path}.`);
  }
  const library = openLibrary(diskFolder(realpathSync.native(path)));
  serveStdio(() => {
    const server = new McpServer({ name, version });
    addNoteTools(server, library);
    addTaskTools(server, library);
    return server;
  });
}
