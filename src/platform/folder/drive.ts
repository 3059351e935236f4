export interface DriveItem {
  name: string;
  isFolder: boolean;
  size: number;
  modifiedAt: number;
  /** Listed by the provider, but not yet on this device. */
  pending?: boolean;
}

/** The few file operations in which a phone's storages differ. Paths are relative; '' is the top. */
export interface Drive {
  /** Rejects with the fault 'refused' unless the storage is there and may be used. */
  ensureAccess(): Promise<void>;
  children(folder: string): Promise<DriveItem[]>;
  describe(path: string): Promise<DriveItem | null>;
  read(path: string): Promise<Uint8Array>;
  /** Makes parent folders, and replaces any file at the path. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  remove(path: string): Promise<void>;
}

export const joinPath = (folder: string, name: string) => (folder ? `${folder}/${name}` : name);

export function splitPath(path: string): { folder: string; name: string } {
  const slash = path.lastIndexOf('/');
  return { folder: path.slice(0, Math.max(slash, 0)), name: path.slice(slash + 1) };
}

/** The code that a native module put on its error. */
export function codeOf(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}
