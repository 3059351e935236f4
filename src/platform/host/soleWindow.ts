import { ELSEWHERE_PATH } from './protocol';

// One name for all folders: SQLite's worker locks every database of the origin at once.
const NAME = 'notes-habit-tracker-database';
const ASK_EVERY_MS = 200;
const SAVE_PATIENCE_MS = 5000;

/** Waits until this is the only window with the database, asking its holder to step aside. */
export async function becomeSoleWindow(onHandOver: () => Promise<void>) {
  const channel = new BroadcastChannel(NAME);
  let tookOver = false;
  // Asked again and again, since the holder may itself be a window that has only just won.
  const asking = setInterval(() => {
    tookOver = true;
    channel.postMessage(null);
  }, ASK_EVERY_MS);
  await new Promise<void>((granted) => {
    // The lock is held for as long as this page lives.
    void navigator.locks.request(NAME, () => new Promise<never>(() => granted()));
  });
  clearInterval(asking);

  channel.onmessage = async () => {
    const { pending = [] } = await navigator.locks.query();
    if (!channel.onmessage || !pending.some((lock) => lock.name === NAME)) return;
    channel.onmessage = null;
    document.body.inert = true;
    const patience = new Promise((resolve) => setTimeout(resolve, SAVE_PATIENCE_MS));
    await Promise.race([Promise.allSettled([onHandOver()]), patience]);
    // Leaving the page is the only way to end SQLite's worker, and it frees the lock too.
    const from = encodeURIComponent(location.pathname + location.search);
    location.replace(`${ELSEWHERE_PATH}?from=${from}`);
  };
  return { tookOver };
}
