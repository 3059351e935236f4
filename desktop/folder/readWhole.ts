import { closeSync, constants, lstatSync, openSync, readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import PQueue from 'p-queue';
import { FolderError } from '../../src/sync/folder';
import { linkRefusal, locate } from './paths';

export const MAX_FILE_MB = 256;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;

const NOT_A_LINK = constants.O_RDONLY | constants.O_NOFOLLOW;
const downloads = new PQueue({ concurrency: 3 });

export async function readWhole(root: string, path: string): Promise<Uint8Array> {
  const place = locate(root, path);
  const stats = lstatSync(place);
  if (stats.isSymbolicLink()) throw linkRefusal(path);
  if (!stats.isFile()) throw new FolderError('missing', `"${path}" is not a file.`);
  if (stats.size > MAX_FILE_BYTES) {
    throw new FolderError('failed', `"${path}" is larger than ${MAX_FILE_MB} MB.`);
  }
  // A cloud provider's placeholder has no blocks, and opening it waits for a download.
  if (stats.blocks === 0) {
    return downloads.add(() => readFile(place, { flag: NOT_A_LINK }), { throwOnTimeout: true });
  }
  // For small files this is several times faster than a trip to the thread pool for each call.
  const file = openSync(place, NOT_A_LINK);
  try {
    return readFileSync(file);
  } finally {
    closeSync(file);
  }
}
