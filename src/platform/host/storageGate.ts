// A worker, because only workers may open files the way SQLite does. See `readyStorage`.

interface PoolFile {
  createSyncAccessHandle(): Promise<{ getSize(): number; close(): void }>;
}

/** expo-sqlite keeps its databases in a pool of six files here, each with a 4 KB header. */
const POOL = 'expo-sqlite';
const HEADER_BYTES = 4096;
/** A new database, its journal and a temporary file. */
const FREE_FILES = 3;
const RETRY_MS = 25;

async function sizeOnceFree(file: PoolFile): Promise<number> {
  for (;;) {
    try {
      const access = await file.createSyncAccessHandle();
      const size = access.getSize();
      access.close();
      return size;
    } catch (error) {
      if ((error as DOMException).name !== 'NoModificationAllowedError') throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
}

async function ready() {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL);
  const sizes: Promise<number>[] = [];
  for await (const [, file] of pool as unknown as AsyncIterable<[string, PoolFile]>) {
    sizes.push(sizeOnceFree(file));
  }
  const free = (await Promise.all(sizes)).filter((size) => size <= HEADER_BYTES).length;
  for (let count = free; count < FREE_FILES; count++) {
    await pool.getFileHandle(crypto.randomUUID(), { create: true });
  }
}

// There is no pool before the first launch. Any other fault is for SQLite to meet and report.
self.onmessage = () => ready().then(done, done);
const done = () => self.postMessage(null);

export {};
