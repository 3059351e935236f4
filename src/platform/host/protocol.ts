import type { FolderFault } from '../../sync/folder';

// What the desktop program and its page say to each other.

/** The id of the element in which the program leaves a PageConfig. */
export const CONFIG_ELEMENT = 'desktop-config';

/** The query parameter that lets a browser in. A cookie takes over from the first request on. */
export const SECRET_PARAMETER = 'secret';

/** Where a window goes once another has taken over the database. */
export const ELSEWHERE_PATH = '/open-elsewhere';

export interface PageConfig {
  workspaceId: string;
  folderId: string;
  folderPath: string;
  sandboxStore: boolean;
  mcpCommand: { command: string; args: string[] };
  /** The files of the build that the page loads only when it needs them. */
  assets: string[];
}

/** The body of every failed API call. */
export interface Failure {
  fault: FolderFault;
  message: string;
}

/**
 * A batched read is answered with one line of JSON, holding a byte count or a failure for each
 * path, and then the contents end to end.
 */
export type ReadIndex = (number | Failure)[];
