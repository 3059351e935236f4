import { type SpawnOptions, spawn } from 'node:child_process';

const PATIENCE_MS = 2000;

/**
 * Starts a program that may outlive us. Resolves to false if it fails at once, as one does that
 * finds no display; a launcher that hands over and exits, or a window that stays, is a success.
 */
export function startDetached(command: string, args: string[], options: SpawnOptions = {}) {
  return new Promise<boolean>((resolve) => {
    const child = spawn(command, args, { detached: true, stdio: 'ignore', ...options });
    const timer = setTimeout(resolve, PATIENCE_MS, true);
    const settle = (started: boolean) => {
      clearTimeout(timer);
      resolve(started);
    };
    child.on('error', () => settle(false)).on('exit', (code) => settle(code === 0));
    child.unref();
  });
}
