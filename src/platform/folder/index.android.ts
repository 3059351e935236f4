import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { Directory } from 'expo-file-system';
import { documentTree } from '../../../modules/document-tree';
import { Refusal } from '../../domain/refusal';
import type { Folder } from '../../sync/folder';
import {
  loadPickedFolders,
  openWorkspaceId,
  savePickedFolders,
  type PickedFolders,
} from '../host/pickedFolders';
import { createDeviceFolder } from './deviceFolder';
import { createDocumentTreeDrive } from './documentTreeDrive';
import { codeOf } from './drive';
import { createDriveFolder } from './driveFolder';
import type { FolderChoice, FolderSource } from './folderSource';

const listeners = new Set<(folder: Folder) => void>();
let current: Promise<Folder> | undefined;

function folderOf(picked: PickedFolders['open']): Folder {
  if (!picked) return createDeviceFolder();
  const { uri, name } = picked;
  return createDriveFolder({ kind: 'picked', id: uri, label: name }, createDocumentTreeDrive(uri));
}

async function pick(): Promise<PickedFolders['open']> {
  try {
    const uri = (await Directory.pickDirectoryAsync()).uri.replace(/\/$/, '');
    const top = await documentTree.describe(uri);
    if (!top) throw new Refusal('That folder could not be opened. Choose another.');
    return { uri, name: top.name };
  } catch (error) {
    if (codeOf(error) === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}

/** The picker cannot show the device's own folder, so notes left there could not be opened again. */
async function refuseToStrandNotes(): Promise<void> {
  const files = await createDeviceFolder().list();
  if (files.some(({ path }) => path.endsWith('.md') || path.endsWith('.jsonl'))) {
    throw new Refusal(
      'Your notes are only on this device. Bring them to a folder first, so that you can open them again.',
    );
  }
}

async function choose(choice: FolderChoice): Promise<boolean> {
  const before = await loadPickedFolders();
  if (choice === 'separate' && !before.open) await refuseToStrandNotes();
  const open = await pick();
  if (!open) return false;
  // Picking the open folder again only renews its grant.
  if (open.uri === before.open?.uri) return true;

  const workspaces = { ...before.workspaces };
  if (choice === 'separate') {
    workspaces[open.uri] ??= randomUUID();
    await savePickedFolders({ open, workspaces });
    await reloadAppAsync();
    return true;
  }

  if (before.open) delete workspaces[before.open.uri];
  workspaces[open.uri] = openWorkspaceId(before);
  await savePickedFolders({ open, workspaces });
  const folder = folderOf(open);
  current = Promise.resolve(folder);
  listeners.forEach((listener) => listener(folder));
  return true;
}

export const folderSource: FolderSource = {
  current: () => (current ??= loadPickedFolders().then(({ open }) => folderOf(open))),
  onChange(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  chooser: { asks: 'picker', choose },
};
