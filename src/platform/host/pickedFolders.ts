import AsyncStorage from '@react-native-async-storage/async-storage';

export interface PickedFolders {
  /** Null until the user picks one, and always on iOS. */
  open: { uri: string; name: string } | null;
  /** The workspace that each folder holds, by the folder's URI. */
  workspaces: Record<string, string>;
}

// Outside `preferences`, whose keys depend on this.
const KEY = 'pickedFolders';

export async function loadPickedFolders(): Promise<PickedFolders> {
  const saved = await AsyncStorage.getItem(KEY);
  return saved ? JSON.parse(saved) : { open: null, workspaces: {} };
}

export function savePickedFolders(folders: PickedFolders): Promise<void> {
  return AsyncStorage.setItem(KEY, JSON.stringify(folders));
}

export function openWorkspaceId({ open, workspaces }: PickedFolders): string {
  return (open && workspaces[open.uri]) ?? 'main';
}
