import '../support/standIns/storage';
import * as fs from 'node:fs';
import { join } from 'node:path';
import { createDeviceFolder } from '../../src/platform/folder/deviceFolder';
import { createDocumentTreeDrive } from '../../src/platform/folder/documentTreeDrive';
import { createDriveFolder } from '../../src/platform/folder/driveFolder';
import { iCloudDrive } from '../../src/platform/folder/iCloudDrive';
import { iCloud } from '../support/standIns/cloudStorage';
import { addDocument, provider } from '../support/standIns/documentTree';
import { disk, Paths, wipeDevice } from '../support/standIns/fileSystem';
import { setConnected } from '../support/standIns/network';

let tree;
const folders = {
  device: createDeviceFolder,
  icloud: () => createDriveFolder({ kind: 'icloud', id: 'i', label: 'i' }, iCloudDrive),
  picked: () =>
    createDriveFolder({ kind: 'picked', id: 'p', label: 'p' }, createDocumentTreeDrive(tree)),
};

const bytes = (text) => new Uint8Array(Buffer.from(text));
const textAt = async (folder, path) => Buffer.from((await folder.read([path]))[0]).toString();
const pathsIn = async (folder) => (await folder.list()).map(({ path }) => path).sort();
const fails = (attempt, fault) =>
  expect(attempt).rejects.toMatchObject({ name: 'FolderError', fault });

beforeEach(() => {
  wipeDevice();
  setConnected(true);
  Object.assign(iCloud, {
    signedIn: true,
    driveIsOn: true,
    dataless: new Set(),
    downloadsAskedFor: new Set(),
  });
  Object.assign(provider, { granted: true, listings: 0 });
  tree = addDocument(null, 'Notes', true);
});

describe.each(Object.keys(folders))('the %s folder', (kind) => {
  let folder;
  beforeEach(() => (folder = folders[kind]()));

  it('gives back every byte, under any name and at any depth', async () => {
    const files = {
      '.app/d1/1.jsonl': bytes('{}\n'),
      '100% #1? é.md': bytes('día 😀\r\n'),
      'Work/2027/bom.md': bytes('\ufeffhello'),
      'attachments/a.m4a': Uint8Array.of(0, 255, 128),
      '[Old] work/Plan [draft].md': bytes('brackets'),
      'nul.md': bytes('a\0b'),
    };
    const written = [];
    for (const [path, content] of Object.entries(files))
      written.push(await folder.write(path, content, null));

    const afterRestart = folders[kind]();
    expect((await afterRestart.read(Object.keys(files))).map((each) => [...each])).toEqual(
      Object.values(files).map((each) => [...each]),
    );
    expect(await afterRestart.list()).toEqual(expect.arrayContaining(written));
    expect(Paths.cache.list()).toEqual([]);
  });

  it('lists its own dot-folders and no others', async () => {
    for (const path of ['.git/a', '.trash/b.md', 'Work/.app/c', 'd.md'])
      await folder.write(path, bytes('x'), null);
    expect(await pathsIn(folder)).toEqual(['.trash/b.md', 'd.md']);
  });

  it('replaces or removes only the content that was last read', async () => {
    const first = await folder.write('a.md', bytes('a long first text'), null);
    await fails(folder.write('a.md', bytes('x'), null), 'changed');
    const second = await folder.write('a.md', bytes('short'), first.tag);
    await fails(folder.write('a.md', bytes('x'), first.tag), 'changed');
    await fails(folder.remove('a.md', first.tag), 'changed');
    expect(await textAt(folder, 'a.md')).toBe('short');

    await folder.remove('a.md', second.tag);
    await fails(folder.write('a.md', bytes('x'), second.tag), 'changed');
    expect(await folder.stat(['a.md'])).toEqual([]);
  });

  it('lets one of two racing writers win', async () => {
    const results = await Promise.allSettled(
      ['1', '2'].map((text) => folder.write('a.md', bytes(text), null)),
    );
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  });

  it('reads the rest when one file is missing', async () => {
    await folder.write('a.md', bytes('a'), null);
    const [missing, found] = await folder.read(['Gone/b.md', 'a.md']);
    expect([missing.fault, [...found]]).toEqual(['missing', [97]]);
  });

  it('moves a file, changes its case, and never replaces another', async () => {
    await folder.write('a.md', bytes('A'), null);
    await folder.write('b.md', bytes('B'), null);
    await fails(folder.move('a.md', 'b.md'), 'changed');
    await folder.move('a.md', '.trash/a.md');
    await folder.move('b.md', 'B.md');
    expect(await pathsIn(folder)).toEqual(['.trash/a.md', 'B.md']);
    expect([await textAt(folder, '.trash/a.md'), await textAt(folder, 'B.md')]).toEqual(['A', 'B']);
  });

  it('says when the disk is full, and leaves no new half file', async () => {
    await folder.write('a.md', bytes('kept'), null);
    disk.isFull = true;
    await fails(folder.write('b.md', bytes('text'), null), 'full');
    await fails(folder.move('a.md', 'c.md'), 'full');
    expect(await pathsIn(folder)).toEqual(['a.md']);
  });
});

it.each(['device', 'icloud'])(
  'a failed write leaves the old file whole in the %s folder',
  async (kind) => {
    const folder = folders[kind]();
    const { tag } = await folder.write('a.md', bytes('old text'), null);
    disk.isFull = true;
    await fails(folder.write('a.md', bytes('new text'), tag), 'full');
    disk.isFull = false;
    expect(await textAt(folder, 'a.md')).toBe('old text');
  },
);

describe('without a connection', () => {
  it.each(['icloud', 'picked'])(
    'the %s folder holds changes back, reads, and reports the reconnect',
    async (kind) => {
      const folder = folders[kind]();
      await folder.write('a.md', bytes('a'), null);
      setConnected(false);
      await fails(folder.list(), 'offline');
      await fails(folder.write('b.md', bytes('b'), null), 'offline');
      expect(await textAt(folder, 'a.md')).toBe('a');

      const listener = jest.fn();
      const stop = folder.watch(listener);
      setConnected(true);
      setConnected(true);
      stop();
      expect(listener.mock.calls).toEqual([[null]]);
    },
  );

  it('the device folder carries on', async () => {
    setConnected(false);
    expect(await folders.device().write('a.md', bytes('a'), null)).toMatchObject({ size: 1 });
  });
});

describe('iCloud', () => {
  it('lists a stub as its pending file, fetches it, and does not write over it', async () => {
    const folder = folders.icloud();
    await folder.list();
    fs.writeFileSync(join(iCloud.root, '.Plans.md.icloud'), 'stub');

    const entries = await folder.list();
    expect(entries).toMatchObject([{ path: 'Plans.md', pending: true }]);
    expect([...iCloud.downloadsAskedFor]).toEqual(['Plans.md']);
    expect(await folder.read(['Plans.md'])).toMatchObject([{ fault: 'offline' }]);
    await fails(folder.write('Plans.md', bytes('x'), null), 'changed');
    await fails(folder.write('Plans.md', bytes('x'), entries[0].tag), 'changed');
  });

  it('treats a named file with no content yet as out of reach, not as missing', async () => {
    const folder = folders.icloud();
    await folder.write('a.md', bytes('a'), null);
    iCloud.dataless.add('a.md');
    expect(await folder.read(['a.md'])).toMatchObject([{ fault: 'offline' }]);
    expect([...iCloud.downloadsAskedFor]).toEqual(['a.md']);
  });

  it.each(['signedIn', 'driveIsOn'])('refuses, even offline, unless %s', async (setting) => {
    iCloud[setting] = false;
    setConnected(false);
    await fails(folders.icloud().list(), 'refused');
  });
});

describe('a picked folder', () => {
  it('refuses, rather than looking empty, when the grant or the folder is gone', async () => {
    provider.granted = false;
    await fails(folders.picked().list(), 'refused');
    provider.granted = true;
    provider.documents.delete(tree);
    await fails(folders.picked().list(), 'refused');
  });

  it('does not write into a document that another app has renamed', async () => {
    const folder = folders.picked();
    const uri = addDocument(tree, 'a.md', false, bytes('theirs'));
    const [{ tag }] = await folder.list();
    provider.documents.get(uri).name = 'b.md';
    await fails(folder.write('a.md', bytes('ours'), tag), 'changed');
    expect(await textAt(folder, 'b.md')).toBe('theirs');
  });

  it('leaves nothing behind when a name is taken in another case', async () => {
    const folder = folders.picked();
    addDocument(tree, 'PLANS.md', false);
    await fails(folder.write('Plans.md', bytes('x'), null), 'changed');
    expect(await pathsIn(folder)).toEqual(['PLANS.md']);
  });

  it('does not list the folder again for each new file', async () => {
    const folder = folders.picked();
    for (let index = 0; index < 50; index++) await folder.write(`${index}.md`, bytes('x'), null);
    expect(provider.listings).toBeLessThan(10);
  });
});
