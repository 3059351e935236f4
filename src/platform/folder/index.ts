// iOS. Android and the desktop have index files of their own.
import { AppState } from 'react-native';
import { preferences } from '../preferences';
import { createDeviceFolder } from './deviceFolder';
import { createDriveFolder } from './driveFolder';
import type { FolderSource } from './folderSource';
import { iCloudDrive, isICloudOn } from './iCloudDrive';

const device = createDeviceFolder();
const iCloud = createDriveFolder(
  { kind: 'icloud', id: 'icloud', label: 'iCloud Drive' },
  iCloudDrive,
);

/** Once in iCloud, the notes stay there: signing out holds changes back and moves nothing. */
async function usesICloud(): Promise<boolean> {
  if (await preferences.getItem('usesICloud')) return true;
  if (!(await isICloudOn())) return false;
  await preferences.setItem('usesICloud', 'true');
  return true;
}

let open = device;

export const folderSource: FolderSource = {
  current: async () => (open = (await usesICloud()) ? iCloud : device),

  // iCloud is turned on in Settings, so coming back to the app is the moment to look.
  onChange(listener) {
    const resumes = AppState.addEventListener('change', async (state) => {
      if (state !== 'active' || open === iCloud) return;
      const isOn = await usesICloud().catch(() => false);
      if (isOn && open !== iCloud) listener((open = iCloud));
    });
    return () => resumes.remove();
  },
};
