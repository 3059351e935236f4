import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { CloudStorage, CloudStorageErrorCode, CloudStorageScope } from 'react-native-cloud-storage';
import { FolderError } from '../../sync/folder';
import { codeOf, joinPath, splitPath, type Drive, type DriveItem } from './drive';

/** The part of the app's container that Files and Finder show. */
const SCOPE = CloudStorageScope.Documents;
/** What stands in a listing for a file that has not been downloaded. */
const STUB_NAME = /^\.(.+)\.icloud$/s;

/** A byte order mark or a NUL might not survive the trip to a native string. */
const travelsAsText = (path: string, bytes: Uint8Array) =>
  /\.(md|jsonl?|svg)$/i.test(path) && bytes[0] !== 0xef && !bytes.includes(0);

async function statItem(path: string): Promise<DriveItem | null> {
  try {
    const stat = await CloudStorage.stat(path, SCOPE);
    const { name } = splitPath(path);
    return { name, isFolder: stat.isDirectory(), size: stat.size, modifiedAt: stat.mtimeMs };
  } catch (error) {
    if (codeOf(error) === CloudStorageErrorCode.FILE_NOT_FOUND) return null;
    throw error;
  }
}

async function describe(path: string): Promise<DriveItem | null> {
  const item = await statItem(path);
  if (item) return item;
  const { folder, name } = splitPath(path);
  const stub = await statItem(joinPath(folder, `.${name}.icloud`));
  // The download may have finished between the two looks.
  if (!stub) return statItem(path);
  // A download that cannot start leaves the file pending, and the next listing asks again.
  await CloudStorage.triggerSync(path, SCOPE).catch(() => {});
  return { ...stub, name, pending: true };
}

/** The library moves bytes only between files, which it takes as paths rather than URIs. */
async function throughCache<T>(work: (file: File, localPath: string) => Promise<T>): Promise<T> {
  const file = new File(Paths.cache, randomUUID());
  try {
    return await work(file, decodeURIComponent(new URL(file.uri).pathname));
  } finally {
    if (file.exists) file.delete();
  }
}

/** Signed in is not enough: with iCloud Drive off for this app, there is no container. */
export async function isICloudOn(): Promise<boolean> {
  if (!(await CloudStorage.isCloudAvailable())) return false;
  try {
    await CloudStorage.mkdir('', SCOPE);
    return true;
  } catch (error) {
    if (codeOf(error) === CloudStorageErrorCode.DIRECTORY_NOT_FOUND) return false;
    throw error;
  }
}

export const iCloudDrive: Drive = {
  async ensureAccess() {
    if (!(await isICloudOn()))
      throw new FolderError('refused', 'iCloud Drive is off or signed out.');
  },

  async children(folder) {
    const listed = await CloudStorage.readdir(folder, SCOPE);
    const names = new Set(listed.map((name) => name.replace(STUB_NAME, '$1')));
    const items = await Promise.all([...names].map((name) => describe(joinPath(folder, name))));
    return items.filter((item) => item !== null);
  },

  describe,

  async read(path) {
    try {
      return await throughCache(async (file, localPath) => {
        await CloudStorage.downloadFile(path, localPath, SCOPE);
        return file.bytes();
      });
    } catch (error) {
      // From iOS 17 a file has its real name before its content, and only the copy of it fails.
      if (codeOf(error) !== CloudStorageErrorCode.WRITE_ERROR) throw error;
      await CloudStorage.triggerSync(path, SCOPE);
      throw new FolderError('offline', `${path} has not been downloaded yet.`);
    }
  },

  // The library replaces only text atomically. The rest, recordings above all, goes by a copy.
  async write(path, bytes) {
    if (travelsAsText(path, bytes)) {
      const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
      await CloudStorage.mkdir(splitPath(path).folder, SCOPE);
      return CloudStorage.writeFile(path, text, SCOPE);
    }
    return throughCache((file, localPath) => {
      file.write(bytes);
      const options = { mimeType: 'application/octet-stream' };
      return CloudStorage.uploadFile(path, localPath, options, SCOPE);
    });
  },

  remove: (path) => CloudStorage.unlink(path, SCOPE),
};
