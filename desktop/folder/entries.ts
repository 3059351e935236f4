import { type Stats, lstatSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type { FolderEntry } from '../../src/sync/folder';
import { isForeignFolder } from '../../src/sync/format/foreignFolders';
import { locate, stubOf, withoutStub } from './paths';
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

export function findEntry(root: string, path: string): FolderEntry | null {
  for (const candidate of [path, stubOf(path)]) {
    try {
      const stats = lstatSync(locate(root, candidate));
      if (isListed(stats)) return entryOf(candidate, stats);
    } catch {
      // Absent or out of bounds: either way, not one of our files.
    }
  }
  return null;
}

export function listEntries(root: string, tidy: boolean): FolderEntry[] {
  const entries: FolderEntry[] = [];

  function visit(path: string, name: string) {
    const stats = lstatSync(join(root, path));
    if (stats.isDirectory()) {
      if (!isForeignFolder(path.split('/'))) walk(`${path}/`);
    } else if (isScratchName(name)) {
      // Left by a write that was killed.
      if (tidy && Date.now() - stats.mtimeMs > SCRATCH_LIFE_MS) rmSync(join(root, path));
    } else if (isListed(stats)) entries.push(entryOf(path, stats));
  }

  function walk(prefix: string) {
    for (const name of readdirSync(join(root, prefix))) {
      try {
        visit(prefix + name, name);
      } catch {
        // What vanishes meanwhile, or cannot be opened, does not stop the rest.
      }
    }
  }

  walk('');
  return entries;
}
