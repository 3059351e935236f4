import { FolderError, type Folder, type FolderEntry } from './folder';

export interface FileChange {
  path: string;
  /** Null removes the file. */
  bytes: Uint8Array | null;
  /** The tag of the content that this replaces, or null if there must be no file. */
  over: string | null;
}

/** The file as written, null for one that was removed, or why the change was not made. */
export type Outcome = FolderEntry | null | FolderError;

export function startsWith(bytes: Uint8Array, prefix: Uint8Array): boolean {
  if (prefix.length > bytes.length) return false;
  for (let index = 0; index < prefix.length; index++) {
    if (prefix[index] !== bytes[index]) return false;
  }
  return true;
}

async function apply(folder: Folder, { path, bytes, over }: FileChange): Promise<Outcome> {
  try {
    if (bytes) return await folder.write(path, bytes, over);
    if (over !== null) await folder.remove(path, over);
    return null;
  } catch (error) {
    if (!(error instanceof FolderError) || error.fault === 'offline') throw error;
    return !bytes && error.fault === 'missing' ? null : error;
  }
}

/** One outcome a change, so that one file's failure does not stop the rest. A write counts only once it reads back whole. */
export async function push(folder: Folder, changes: readonly FileChange[]): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (const change of changes) outcomes.push(await apply(folder, change));

  const written = changes.flatMap(({ path, bytes }, index) =>
    bytes && !(outcomes[index] instanceof FolderError) ? { path, bytes, index } : [],
  );
  const copies = written.length > 0 ? await folder.read(written.map(({ path }) => path)) : [];
  written.forEach(({ path, bytes, index }, position) => {
    const copy = copies[position];
    if (copy instanceof FolderError) outcomes[index] = copy;
    else if (copy?.length !== bytes.length || !startsWith(copy, bytes)) {
      outcomes[index] = new FolderError('changed', `${path} did not read back as it was written.`);
    }
  });
  return outcomes;
}
