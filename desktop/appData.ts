import envPaths from 'env-paths';
import { randomBytes } from 'node:crypto';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { Refusal } from '../src/domain/refusal';
import { writeDurably } from './folder/writeDurably';
import { causeOf, codeOf } from './systemError';

/** The program's own small files. XDG_DATA_HOME, HOME or LOCALAPPDATA decides where. */
export const appDataPath = (name: string) =>
  join(envPaths('notes-habit-tracker', { suffix: '' }).data, name);

const refusal = (error: unknown) =>
  new Refusal(`Cannot keep settings in ${appDataPath('')}: ${causeOf(error)}.`);

export function recall(name: string): string | null {
  try {
    return readFileSync(appDataPath(name), 'utf8');
  } catch (error) {
    if (codeOf(error) === 'ENOENT') return null;
    throw refusal(error);
  }
}

export async function remember(name: string, value: string, beforeCommit?: () => void) {
  const path = appDataPath(name);
  try {
    mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
    await writeDurably(path, Buffer.from(value), { mode: 0o600, beforeCommit });
  } catch (error) {
    throw refusal(error);
  }
}

export function forget(name: string) {
  rmSync(appDataPath(name), { force: true });
}

/** A random value, made on first use. Of two launches at once, the later adopts the earlier's. */
export async function lastingToken(name: string): Promise<string> {
  const known = recall(name);
  if (known) return known;
  const token = randomBytes(16).toString('hex');
  try {
    await remember(name, token, () => {
      if (recall(name)) throw new Error('Another launch came first.');
    });
  } catch (error) {
    if (!recall(name)) throw error;
  }
  return recall(name) ?? token;
}
