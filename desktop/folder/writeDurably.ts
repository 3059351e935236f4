import { randomBytes } from 'node:crypto';
import { type Stats, fstatSync, renameSync } from 'node:fs';
import { open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

interface Options {
  /** The exact permissions to give the file. Without it, the umask decides. */
  mode?: number;
  /** Runs with nothing between it and the rename, and throws to call the write off. */
  beforeCommit?: () => void;
}

export const scratchName = () => `.nht-${randomBytes(8).toString('hex')}.tmp`;
export const isScratchName = (name: string) => /^\.nht-[0-9a-f]+\.tmp$/.test(name);

/**
 * Leaves either the old file or the whole new one, whenever the power fails. The atomic-write
 * packages will not do: they ignore a short write on a full disk, and offer no last check.
 */
export async function writeDurably(path: string, bytes: Uint8Array, options: Options = {}) {
  const scratch = join(dirname(path), scratchName());
  const file = await open(scratch, 'wx', options.mode);
  let written: Stats;
  try {
    await file.writeFile(bytes);
    // Some drives keep no permissions and refuse to set any.
    if (options.mode !== undefined) await file.chmod(options.mode).catch(() => {});
    await file.sync();
    options.beforeCommit?.();
    renameSync(scratch, path);
    written = fstatSync(file.fd);
  } finally {
    await file.close();
    await rm(scratch, { force: true });
  }
  await syncDirectory(dirname(path));
  return written;
}

/** Makes a rename last. Windows and some network drives cannot, which is no reason to fail. */
export async function syncDirectory(path: string) {
  const directory = await open(path, 'r').catch(() => null);
  await directory?.sync().catch(() => {});
  await directory?.close();
}
