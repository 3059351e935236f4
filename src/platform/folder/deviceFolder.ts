import { Directory, File, Paths } from 'expo-file-system';
import { uriWithin } from '../uriWithin';
import { splitPath, type Drive, type DriveItem } from './drive';
import { createDriveFolder } from './driveFolder';

const FILES_PER_SLICE = 100;

/** The app's own folder on the phone. Its calls block JavaScript, so long runs pause for the UI. */
function createDeviceDrive(): Drive {
  const top = new Directory(Paths.document, 'Notes');
  const fileAt = (path: string) => new File(uriWithin(top, path));
  const folderAt = (path: string) => new Directory(uriWithin(top, path));
  let sincePause = 0;

  async function describeItem(item: File | Directory): Promise<DriveItem> {
    if (++sincePause % FILES_PER_SLICE === 0) await new Promise((resume) => setTimeout(resume));
    return item instanceof File
      ? { name: item.name, isFolder: false, size: item.size, modifiedAt: item.lastModified ?? 0 }
      : { name: item.name, isFolder: true, size: 0, modifiedAt: 0 };
  }

  return {
    ensureAccess: async () => top.create({ idempotent: true }),

    async children(folder) {
      const items: DriveItem[] = [];
      for (const item of folderAt(folder).list()) items.push(await describeItem(item));
      return items;
    },

    async describe(path) {
      const file = fileAt(path);
      return file.exists ? describeItem(file) : null;
    },

    read: (path) => fileAt(path).bytes(),

    // Written aside and then moved, so that a crash or a full disk leaves no half file.
    async write(path, bytes) {
      const staged = new File(Paths.document, 'staged');
      staged.write(bytes);
      folderAt(splitPath(path).folder).create({ intermediates: true, idempotent: true });
      await staged.move(fileAt(path), { overwrite: true });
    },

    remove: async (path) => fileAt(path).delete(),
  };
}

/** Holds the notes until a cloud folder is available. */
export const createDeviceFolder = () =>
  createDriveFolder({ kind: 'device', id: 'device', label: 'This device' }, createDeviceDrive());
