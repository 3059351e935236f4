// react-native-cloud-storage's iCloud side, with the error codes of its Swift source.
import * as fs from 'node:fs';
import { dirname, join } from 'node:path';
import { deviceRoot, disk } from './fileSystem';
import { nativeError } from './nativeError';

export { CloudStorageScope } from 'react-native-cloud-storage/src/types/main';
export { NativeCloudStorageErrorCode as CloudStorageErrorCode } from 'react-native-cloud-storage/src/types/native';

export const iCloud = {
  root: join(deviceRoot, 'container'),
  signedIn: false,
  driveIsOn: true,
  /** Files that have their real name but no content yet. */
  dataless: new Set<string>(),
  downloadsAskedFor: new Set<string>(),
};

function inContainer(path, scope) {
  if (scope !== 'documents') throw nativeError('ERR_INVALID_SCOPE');
  if (!iCloud.signedIn || !iCloud.driveIsOn) throw nativeError('ERR_DIRECTORY_NOT_FOUND');
  return join(iCloud.root, path);
}

function existing(path, scope) {
  if (!fs.existsSync(inContainer(path, scope))) throw nativeError('ERR_FILE_NOT_FOUND');
  return inContainer(path, scope);
}

export const CloudStorage = {
  isCloudAvailable: async () => iCloud.signedIn,
  mkdir: async (path, scope) => void fs.mkdirSync(inContainer(path, scope), { recursive: true }),
  readdir: async (path, scope) => fs.readdirSync(inContainer(path, scope)),
  stat: async (path, scope) => fs.statSync(existing(path, scope)),
  unlink: async (path, scope) => fs.unlinkSync(existing(path, scope)),
  triggerSync: async (path) => void iCloud.downloadsAskedFor.add(path),
  async writeFile(path, text, scope) {
    if (disk.isFull) throw nativeError('ERR_WRITE_ERROR');
    // What a C string and Foundation may do to it on the way.
    fs.writeFileSync(inContainer(path, scope), text.split('\0')[0].replace(/^\ufeff/, ''));
  },
  async uploadFile(path, localPath, _options, scope) {
    fs.mkdirSync(dirname(inContainer(path, scope)), { recursive: true });
    fs.copyFileSync(localPath, inContainer(path, scope));
  },
  async downloadFile(path, localPath, scope) {
    if (iCloud.dataless.has(path)) throw nativeError('ERR_WRITE_ERROR');
    fs.copyFileSync(existing(path, scope), localPath, fs.constants.COPYFILE_EXCL);
  },
};
