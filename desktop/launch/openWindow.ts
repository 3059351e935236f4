import { appDataPath } from '../appData';
import { findChromium } from './findChromium';
import { openInBrowser } from './openInBrowser';
import { startDetached } from './startDetached';

/** Opens an app window with a profile of its own, or failing that, the default browser. */
export async function openWindow(url: string) {
  const browser = findChromium();
  const flags = [
    `--app=${url}`,
    `--user-data-dir=${appDataPath('browser')}`,
    '--no-first-run',
    '--no-default-browser-check',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    // Chromium will not start as root with its sandbox on.
    ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
  ];
  if (browser && (await startDetached(browser, flags))) return;
  // The address is printed already, so a machine with no browser at all loses nothing.
  await openInBrowser(url).catch(() => {});
}
