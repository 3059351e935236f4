import { getNetworkStateAsync } from 'expo-network';
import PQueue from 'p-queue';
import { FolderError, type Folder, type FolderEntry } from '../../sync/folder';
import { pathKey } from '../../sync/format/fileNames';
import { isForeignFolder } from '../../sync/format/foreignFolders';
import { TRASH } from '../../sync/format/layout';
import { joinPath, type Drive, type DriveItem } from './drive';
import { asFolderError, asWriteError } from './driveFaults';
import { watchForChances } from './watchForChances';

function entryOf(path: string, { size, modifiedAt, pending }: DriveItem): FolderEntry {
  const tag = pending ? 'pending' : `${size}-${modifiedAt}`;
  return { path, size, modifiedAt, tag, ...(pending && { pending }) };
}

/** A Folder over any of a phone's drives. */
export function createDriveFolder(
  identity: Pick<Folder, 'kind' | 'id' | 'label'>,
  drive: Drive,
): Folder {
  const isCloud = identity.kind !== 'device';
  // A check and the change that relies on it must not have another change between them.
  const changes = new PQueue({ concurrency: 1 });
  let listingMs = 0;

  async function withAccess<T>(work: () => Promise<T>): Promise<T> {
    try {
      await drive.ensureAccess();
      return await work();
    } catch (error) {
      throw asFolderError(error);
    }
  }

  // A provider would take a write while offline, and the status would then wrongly read synced.
  const whenOnline = <T>(work: () => Promise<T>) =>
    withAccess(async () => {
      if (isCloud && (await getNetworkStateAsync()).isConnected === false) {
        throw new FolderError('offline', 'There is no connection.');
      }
      return work();
    });

  const change = <T>(work: () => Promise<T>) =>
    changes.add(() => whenOnline(work), { throwOnTimeout: true });

  async function walk(folder: string, found: FolderEntry[]): Promise<FolderEntry[]> {
    for (const item of await drive.children(folder)) {
      const path = joinPath(folder, item.name);
      if (!item.isFolder) found.push(entryOf(path, item));
      else if (!isForeignFolder(path.split('/'))) await walk(path, found);
    }
    return found;
  }

  async function look(path: string): Promise<FolderEntry | null> {
    const item = await drive.describe(path);
    return item && !item.isFolder ? entryOf(path, item) : null;
  }

  async function present(path: string): Promise<FolderEntry> {
    const entry = await look(path);
    if (!entry) throw new FolderError('missing', `${path} is not in the folder.`);
    if (entry.pending) throw new FolderError('offline', `${path} has not been downloaded yet.`);
    return entry;
  }

  async function write(path: string, bytes: Uint8Array, expectedTag: string | null) {
    const entry = await look(path);
    if (entry?.pending || (entry?.tag ?? null) !== expectedTag) throw changed(path);
    await drive.write(path, bytes).catch((error) => {
      throw asWriteError(error, bytes.length);
    });
    return present(path);
  }

  async function remove(path: string, expectedTag: string) {
    if ((await present(path)).tag !== expectedTag) throw changed(path);
    await drive.remove(path);
  }

  // Neither iCloud's library nor every Android provider can rename. The copy comes first.
  async function move(from: string, to: string) {
    const { tag } = await present(from);
    const moved = await write(to, await drive.read(from), null);
    try {
      await remove(from, tag);
    } catch (error) {
      if (await look(from)) await drive.remove(to);
      throw error;
    }
    return moved;
  }

  return {
    ...identity,
    list: () =>
      whenOnline(async () => {
        const start = Date.now();
        const entries = await walk('', []);
        listingMs = Date.now() - start;
        return entries;
      }),
    stat: (paths) =>
      withAccess(async () => {
        const entries: (FolderEntry | null)[] = [];
        for (const path of paths) entries.push(await look(path));
        return entries.filter((entry) => entry !== null);
      }),
    read: (paths) =>
      withAccess(async () => {
        const results: (Uint8Array | FolderError)[] = [];
        for (const path of paths) {
          results.push(
            await present(path)
              .then(() => drive.read(path))
              .catch(asFolderError),
          );
        }
        return results;
      }),
    write: (path, bytes, expectedTag) => change(() => write(path, bytes, expectedTag)),
    remove: (path, expectedTag) => change(() => remove(path, expectedTag)),
    move: (from, to) =>
      change(async () => {
        if (pathKey(from) !== pathKey(to)) return move(from, to);
        // Where names ignore case the two are one file, so it goes by way of a third.
        const aside = `${TRASH}/${Date.now()}.moving`;
        await move(from, aside);
        return move(aside, to).catch(async (error) => {
          await move(aside, from);
          throw error;
        });
      }),
    watch: (listener) =>
      isCloud
        ? watchForChances(
            () => listener(null),
            () => listingMs,
          )
        : () => {},
  };
}

const changed = (path: string) => new FolderError('changed', `${path} changed in the meantime.`);
