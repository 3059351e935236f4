import { mkdirSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { Refusal } from '../../src/domain/refusal';
import { causeOf } from '../systemError';
import { scratchName } from './writeDurably';

/** Shells leave the tilde alone in `--folder=~/Notes`, and so do text fields. */
export const expandHome = (path: string) => path.replace(/^~(?=$|[\\/])/, () => homedir());

/** Makes the folder if need be, proves that it can be written, and gives its real path. */
export function prepareFolder(path: string): string {
  const place = resolve(expandHome(path));
  try {
    mkdirSync(place, { recursive: true });
    const probe = join(place, scratchName());
    writeFileSync(probe, '', { flag: 'wx' });
    rmSync(probe);
    return realpathSync.native(place);
  } catch (error) {
    throw new Refusal(`Cannot keep notes in ${place}: ${causeOf(error)}.`);
  }
}
