import { readdirSync } from 'node:fs';
import { appDataPath, forget, recall, remember } from '../appData';

/** A copy of this program that is, or was, serving. */
interface Instance {
  port: number;
  pid: number;
  folderId: string;
}

export function announce(port: number, folderId: string) {
  const instance: Instance = { port, pid: process.pid, folderId };
  return remember(`running/${port}`, JSON.stringify(instance));
}

export const withdraw = (port: number) => forget(`running/${port}`);

export function liveInstances(): Instance[] {
  try {
    return readdirSync(appDataPath('running'))
      .filter((name) => /^\d+$/.test(name))
      .map((port) => JSON.parse(recall(`running/${port}`) ?? 'null') as Instance | null)
      .filter((instance): instance is Instance => instance !== null && isAlive(instance.pid));
  } catch {
    // Nothing has run yet.
    return [];
  }
}

function isAlive(pid: number): boolean {
  try {
    // Signal 0 only asks.
    return pid !== process.pid && process.kill(pid, 0);
  } catch {
    return false;
  }
}
