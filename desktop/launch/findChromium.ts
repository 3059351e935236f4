import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import which from 'which';

const COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'microsoft-edge',
  'brave-browser',
];
const MAC_APPS = ['Google Chrome', 'Chromium', 'Microsoft Edge', 'Brave Browser'];
const WINDOWS_APPS = [
  'Google/Chrome/Application/chrome.exe',
  'Microsoft/Edge/Application/msedge.exe',
  'BraveSoftware/Brave-Browser/Application/brave.exe',
];

function usualPlaces(): string[] {
  if (process.platform === 'darwin') {
    return ['/Applications', join(homedir(), 'Applications')].flatMap((root) =>
      MAC_APPS.map((name) => join(root, `${name}.app`, 'Contents', 'MacOS', name)),
    );
  }
  const { env } = process;
  return [env.PROGRAMFILES, env['PROGRAMFILES(X86)'], env.LOCALAPPDATA].flatMap((root) =>
    root ? WINDOWS_APPS.map((path) => join(root, path)) : [],
  );
}

/** An installed browser of the Chromium family. CHROME_PATH names one that is somewhere else. */
export function findChromium(): string | undefined {
  const onPath = COMMANDS.map((name) => which.sync(name, { nothrow: true }));
  return [process.env.CHROME_PATH, ...onPath, ...usualPlaces()].find(
    (path): path is string => !!path && existsSync(path),
  );
}
