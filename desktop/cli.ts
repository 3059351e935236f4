#!/usr/bin/env node
import { Command, InvalidArgumentError } from 'commander';
import { fileURLToPath } from 'node:url';
import { description, name, version } from '../package.json';
import { messageOf } from '../src/domain/refusal';
import type { StartOptions } from './start';

function toPort(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= 65535) return Number(text);
  throw new InvalidArgumentError('A port is a whole number up to 65535.');
}

function toFolder(text: string): string {
  if (text.trim()) return text;
  throw new InvalidArgumentError('A folder needs a path.');
}

const program = new Command(name)
  .description(description)
  .version(version)
  .configureOutput({ outputError: (text, write) => write(`${text.trim().replace(/\n/g, ' ')}\n`) })
  .option(
    '--folder <dir>',
    'the notes folder (default: the one chosen in Settings, or else ~/Documents/Notes Habit Tracker)',
    toFolder,
  )
  .option('--port <number>', 'the port on 127.0.0.1 (default: 27183; 0 takes any)', toPort)
  .option('--no-open', 'print the address without opening a window')
  .option('--sandbox-store', 'try Pro with a pretend store that charges nothing')
  .action(async (options: StartOptions) => {
    const { start } = await import('./start');
    await start(fileURLToPath(import.meta.url), options);
  });

program
  .command('mcp')
  .description('let Claude Desktop read the notes, as a read-only MCP server on stdio')
  .option('--folder <dir>', 'the notes folder (default: the one that the app opens)', toFolder)
  .action(async (_, command: Command) => {
    const { serveMcp } = await import('./mcp/serve');
    serveMcp(command.optsWithGlobals<StartOptions>().folder);
  });

program.parseAsync().catch((error) => program.error(`error: ${messageOf(error)}`));
