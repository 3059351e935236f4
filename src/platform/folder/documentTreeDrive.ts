import { documentTree, type TreeDocument } from '../../../modules/document-tree';
import { FolderError } from '../../sync/folder';
import { splitPath, type Drive } from './drive';

/** How long a listing may answer that a name is free, so that a run of new files shares one. */
const LISTING_TRUST_MS = 3000;

/** A folder that the user picked on Android. Its documents are found by URI, never by path. */
export function createDocumentTreeDrive(treeUri: string): Drive {
  const listings = new Map<string, { at: number; byName: Map<string, TreeDocument> }>();

  async function list(folder: string): Promise<TreeDocument[]> {
    const uri = folder ? (await find(folder))?.uri : treeUri;
    const documents = uri ? await documentTree.children(uri) : [];
    const byName = new Map(documents.map((document) => [document.name, document]));
    listings.set(folder, { at: Date.now(), byName });
    return documents;
  }

  /** The document as it is now. A provider may reuse its URI after a rename, or replace the URI. */
  async function find(path: string): Promise<TreeDocument | null> {
    const { folder, name } = splitPath(path);
    const listing = listings.get(folder);
    const known = listing?.byName.get(name);
    if (known) {
      const current = await documentTree.describe(known.uri);
      if (current?.name === name) return current;
    } else if (listing && Date.now() - listing.at < LISTING_TRUST_MS) {
      return null;
    }
    return (await list(folder)).find((document) => document.name === name) ?? null;
  }

  async function create(path: string, isFolder: boolean): Promise<TreeDocument> {
    const { folder, name } = splitPath(path);
    const parentUri = folder ? ((await find(folder)) ?? (await create(folder, true))).uri : treeUri;
    const document = await documentTree.create(parentUri, name, isFolder);
    if (document.name !== name) {
      await documentTree.remove(document.uri);
      listings.delete(folder);
      throw new FolderError('changed', `The name ${path} is taken.`);
    }
    listings.get(folder)?.byName.set(name, document);
    return document;
  }

  async function uriOf(path: string): Promise<string> {
    const document = await find(path);
    if (!document) throw new FolderError('missing', `${path} is not in the folder.`);
    return document.uri;
  }

  async function remove(path: string): Promise<void> {
    await documentTree.remove(await uriOf(path));
    const { folder, name } = splitPath(path);
    listings.get(folder)?.byName.delete(name);
  }

  return {
    async ensureAccess() {
      if (!(await documentTree.describe(treeUri))) {
        throw new FolderError('refused', 'The folder is no longer there. Choose it again.');
      }
    },
    children: list,
    describe: find,
    read: async (path) => documentTree.read(await uriOf(path)),

    // In place, because a provider takes "write aside and rename" for a delete and a new file.
    async write(path, bytes) {
      const existing = await find(path);
      const document = existing ?? (await create(path, false));
      try {
        await documentTree.write(document.uri, bytes);
      } catch (error) {
        if (!existing) await remove(path);
        throw error;
      }
    },
    remove,
  };
}
