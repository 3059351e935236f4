import type { Stats } from 'node:fs';
import { lstat, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { FolderEntry } from '../../src/sync/folder';
import { isForeignFolder, locate, stubOf, withoutStub } from './paths';
import { isScratchName } from './writeDurably';

const SCRATCH_LIFE_MS = 60_000;

/** The change time catches editors and sync tools that put the modified time back. */
export const tagOf = (stats: Stats) => `${stats.size}-${stats.mtimeMs}-${stats.ctimeMs}`;

export function entryOf(path: string, stats: Stats): FolderEntry {
  const entry = {
    path: withoutStub(path),
    size: stats.size,
    modifiedAt: Math.floor(stats.mtimeMs),
    tag: tagOf(stats),
  };
  return entry.path === path ? entry : { ...entry, pending: true };
}

/** Links count as files, so that reading one fails with a cause that the user gets to see. */
const isListed = (stats: Stats) => stats.isFile() || stats.isSymbolicLink();

export async function findEntry(root: string, path: string): Promise<FolderEntry | null> {
  for (const candidate of [path, stubOf(path)]) {
    try {
      const stats = await lstat(locate(root, candidate));
      if (isListed(stats)) return entryOf(candidate, stats);
    } catch {
      // Absent or out of bounds: either way, not one of our files.
    }
  }
  return null;
}

export async function listEntries(root: string, tidy: boolean): Promise<FolderEntry[]> {
  const entries: FolderEntry[] = [];

  async function visit(path: string, name: string) {
    const stats = await lstat(join(root, path));
    if (stats.isDirectory()) {
      if (!isForeignFolder(name)) await walk(`${path}/`);
    } else if (isScratchName(name)) {
      // Left by a write that was killed.
      if (tidy && Date.now() - stats.mtimeMs > SCRATCH_LIFE_MS) await rm(join(root, path));
    } else if (isListed(stats)) entries.push(entryOf(path, stats));
  }

  async function walk(prefix: string) {
    const names = await readdir(join(root, prefix));
    // What vanishes meanwhile, or cannot be opened, does not stop the rest.
    await Promise.allSettled(names.map((name) => visit(prefix + name, name)));
  }

  await walk('');
  return entries;
}
