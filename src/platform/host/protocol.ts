import type { FolderFault } from '../../sync/folder';

// What the desktop program and its page say to each other.

/** The id of the element in which the program leaves a PageConfig. */
export const CONFIG_ELEMENT = 'desktop-config';

/** The query parameter that lets a browser in. The page that answers it holds an Admission. */
export const SECRET_PARAMETER = 'secret';

/** Carries the pass where the Authorization header cannot: EventSource sets no headers. */
export const PASS_PARAMETER = 'pass';

/** Where a window goes once another has taken over the database. */
export const ELSEWHERE_PATH = '/open-elsewhere';

/** Where a browser goes that has no valid pass. */
export const NOT_LET_IN_PATH = '/not-let-in';

export interface Admission {
  /** Shown with every API call. */
  pass: string;
  /** The program opened this window, so it is not the browser that the user browses with. */
  appWindow: boolean;
}

/** Any local process can fetch the page, so but for `admission` nothing here is private. */
export interface PageConfig {
  workspaceId: string;
  folderId: string;
  sandboxStore: boolean;
  /** The files of the build that the page loads only when it needs them. */
  assets: string[];
  admission?: Admission;
}

/** The served folder, as told to a page that has a pass. */
export interface FolderDetails {
  workspaceId: string;
  folderId: string;
  folderPath: string;
  mcpCommand: { command: string; args: string[] };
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
