const LAST_USE = 'database-last-use';
/** Chromium gives the busy worker of a closed page two seconds before it ends it. */
const LINGER_MS = 3000;

/**
 * expo-sqlite gives up for good if its files are still held, as they are for a moment by the worker
 * of a page that left while busy. Nor does it grow its pool of files for more folders' databases.
 * Seeing to both costs a worker's start, which an ordinary launch is spared.
 */
export async function readyStorage(workspaceId: string, tookOver: boolean) {
  const [lastWorkspace, leftAt] = localStorage.getItem(LAST_USE)?.split(' ') ?? [];
  addEventListener('pagehide', () => {
    localStorage.setItem(LAST_USE, `${workspaceId} ${Date.now()}`);
  });
  if (!tookOver && lastWorkspace === workspaceId && Date.now() - Number(leftAt) > LINGER_MS) return;

  const gate = new Worker(new URL('./storageGate', window.location.href));
  await new Promise((resolve) => {
    gate.onmessage = gate.onerror = resolve;
    gate.postMessage(null);
  });
  gate.terminate();
}
