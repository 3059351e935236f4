// An Android document provider at its least helpful: opaque ids, and names that ignore case.
import type { DocumentTreeModule } from '../../../modules/document-tree';
import { disk } from './fileSystem';
import { nativeError } from './nativeError';

export const provider = { granted: true, listings: 0, documents: new Map() };
let clock = 0;

export function addDocument(parent, name, isFolder, bytes = new Uint8Array()) {
  const uri = `content://provider/document/${++clock}`;
  provider.documents.set(uri, { uri, parent, name, isFolder, bytes, modifiedAt: clock });
  return uri;
}

const facts = ({ uri, name, isFolder, bytes, modifiedAt }) => {
  return { uri, name, isFolder, size: bytes.length, modifiedAt };
};
const childrenOf = (uri) => [...provider.documents.values()].filter(({ parent }) => parent === uri);

function open(uri) {
  if (!provider.granted) throw nativeError('ERR_REFUSED');
  return provider.documents.get(uri);
}

export const documentTree: DocumentTreeModule = {
  describe: async (uri) => (open(uri) ? facts(open(uri)) : null),
  read: async (uri) => open(uri).bytes,
  remove: async (uri) => void provider.documents.delete(open(uri).uri),
  async children(uri) {
    provider.listings++;
    return childrenOf(open(uri).uri).map(facts);
  },
  async create(uri, name, isFolder) {
    const taken = childrenOf(open(uri).uri).some(
      (each) => each.name.toLowerCase() === name.toLowerCase(),
    );
    return facts(open(addDocument(uri, taken ? `${name} (1)` : name, isFolder)));
  },
  async write(uri, bytes) {
    Object.assign(open(uri), {
      bytes: disk.isFull ? bytes.slice(0, 1) : bytes,
      modifiedAt: ++clock,
    });
    if (disk.isFull) throw new Error('write failed: ENOSPC');
  },
};
