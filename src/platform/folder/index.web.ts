import type { Folder } from '../../sync/folder';
import { pageConfig } from '../host/pageConfig';
import { apiUrl, askProgram } from '../host/program';
import type { FolderDetails } from '../host/protocol';
import { desktopFolder } from './desktopFolder';
import type { FolderSource } from './folderSource';

const listeners = new Set<(folder: Folder) => void>();

export const folderSource: FolderSource = {
  current: async () => desktopFolder(),

  onChange(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  chooser: {
    // A page is never told the path of a folder that was picked in the browser's dialog.
    asks: 'path',
    async choose(choice, path = '') {
      const question = { path: path.trim(), bring: choice === 'bring' };
      const details = await askProgram<FolderDetails>(apiUrl('choose'), question);
      if (choice === 'separate') {
        location.assign('/');
      } else {
        Object.assign(pageConfig, details);
        for (const listener of listeners) listener(desktopFolder());
      }
      return true;
    },
  },
};
