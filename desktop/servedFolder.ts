import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { isAbsolute, join, resolve, sep } from 'node:path';
import { Refusal } from '../src/domain/refusal';
import type { Folder } from '../src/sync/folder';
import { forget, lastingToken, recall, remember } from './appData';
import { diskFolder } from './folder/diskFolder';
import { expandHome, prepareFolder } from './folder/prepareFolder';

/** A notes folder, and the name of the database that the page keeps for it. */
export interface ServedFolder {
  folder: Folder;
  workspaceId: string;
}

const CHOSEN_FOLDER = 'chosen-folder';
const workspaceFile = (folder: Folder) => `workspaces/${folder.id}`;

/** The folder for a launch without --folder: the one chosen in Settings, or one in Documents. */
export function usualFolder(): string {
  const chosen = recall(CHOSEN_FOLDER);
  if (chosen && !existsSync(chosen)) {
    throw new Refusal(`The notes folder is no longer at ${chosen}. Reconnect it, or use --folder.`);
  }
  return chosen ?? join(homedir(), 'Documents', 'Notes Habit Tracker');
}

export const makeUsual = (folder: Folder) => remember(CHOSEN_FOLDER, folder.label);

export async function serveFolder(path: string): Promise<ServedFolder> {
  const folder = diskFolder(prepareFolder(path), { tidy: true });
  return { folder, workspaceId: await lastingToken(workspaceFile(folder)) };
}

/** With `bring`, the database follows to the new folder, and the old one starts afresh. */
export async function switchFolder(from: ServedFolder, path: string, bring: boolean) {
  if (!isAbsolute(expandHome(path))) {
    throw new Refusal(`Give the folder's full path, such as ${join(homedir(), 'Notes')}.`);
  }
  // The outer folder would find every note twice.
  const [here, there] = [from.folder.label + sep, resolve(expandHome(path)) + sep];
  if (bring && here !== there && (here.startsWith(there) || there.startsWith(here))) {
    throw new Refusal('One of these folders is inside the other. Choose a separate one.');
  }
  const next = await serveFolder(path);
  if (next.folder.id === from.folder.id) throw new Refusal('Your notes are in that folder now.');
  if (!bring) return next;
  forget(workspaceFile(from.folder));
  await remember(workspaceFile(next.folder), from.workspaceId);
  return { ...next, workspaceId: from.workspaceId };
}
