import type { Folder } from '../../sync/folder';

/**
 * 'bring' keeps this workspace and merges it into the other folder ("Bring my notes").
 * 'separate' leaves it where it is and opens the other folder's own ("Open separately").
 */
export type FolderChoice = 'bring' | 'separate';

export interface FolderChooser {
  /** 'picker' shows the system's dialog; 'path' needs the user to type the folder's path. */
  readonly asks: 'picker' | 'path';
  /**
   * Resolves to false if the user cancelled, and rejects with a message for them if the folder will
   * not do. After 'bring', `onChange` fires. After 'separate', the app restarts on another
   * database, so save and push first.
   */
  choose(choice: FolderChoice, path?: string): Promise<boolean>;
}

/** Where this device keeps its notes. */
export interface FolderSource {
  current(): Promise<Folder>;
  /** Fires when this workspace moves to a folder with another id, such as iCloud once it is on. */
  onChange(listener: (folder: Folder) => void): () => void;
  /** Absent where the user has no say, as on iOS. */
  readonly chooser?: FolderChooser;
}
