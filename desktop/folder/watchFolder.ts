import { lstatSync } from 'node:fs';
import { basename, relative, sep } from 'node:path';
import Watchpack from 'watchpack';
import { isForeignFolder } from '../../src/sync/format/foreignFolders';
import { withoutStub } from './paths';
import { isScratchName } from './writeDurably';

/** Long enough for an editor's truncate-then-write, or its write-then-rename, to finish. */
const GATHER_MS = 80;
/** Past this, listing the folder is as cheap as naming the files. */
const MAX_PATHS = 1000;

/** Watchpack holds a watcher a folder, not a file, so 10,000 notes cost no more handles than one. */
export function watchFolder(root: string, listener: (paths: readonly string[] | null) => void) {
  const namesOf = (place: string) => relative(root, place).split(sep);
  const changed = new Set<string>();
  let timer: NodeJS.Timeout | undefined;

  function report() {
    const places = [...changed];
    changed.clear();
    timer = undefined;
    const known = places.length <= MAX_PATHS && places.every(isSurelyFile);
    listener(known ? places.map((place) => withoutStub(namesOf(place).join('/'))) : null);
  }

  function gather(place: string) {
    changed.add(place);
    timer ??= setTimeout(report, GATHER_MS);
  }

  const watcher = new Watchpack({
    // So that the MCP server ends when its client hangs up.
    persistent: false,
    ignored: (place) =>
      isScratchName(basename(place)) ||
      (place.startsWith(root) && isForeignFolder(namesOf(place).slice(0, -1))),
  });
  watcher.on('change', gather);
  watcher.on('remove', gather);
  watcher.watch({ directories: [root], startTime: Date.now() });

  return () => {
    clearTimeout(timer);
    watcher.close();
  };
}

/** A folder that comes or goes takes unnamed files with it, and only its name says what it was. */
function isSurelyFile(place: string): boolean {
  try {
    return !lstatSync(place).isDirectory();
  } catch {
    return /\.(md|jsonl|icloud|tmp|sw.)$|~$/i.test(place);
  }
}
