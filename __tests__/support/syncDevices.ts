import { toBytes } from '../../src/sync/format/text';
import { MemoryFolder } from '../../src/sync/memoryFolder';
import { createRemote } from '../../src/sync/remote';
import { subscribe } from '../../src/workspace/change';
import { readVersion, versionsOf } from '../../src/workspace/notes/history';
import { readBody } from '../../src/workspace/notes/readNotes';
import { noteChange, openLink } from '../../src/workspace/sync/link';
import { syncRound } from '../../src/workspace/sync/syncRound';
import { testWorkspace } from './testWorkspace';

export const at = (hour, minute = 0) => new Date(2027, 0, 6, hour, minute).getTime();

/** A workspace over a folder. It syncs only when told, so a device is offline until then. */
export async function attach(opened, folder) {
  const { ws } = opened;
  const link = await openLink(ws, createRemote(folder));
  const unsubscribe = subscribe(ws, (change) => noteChange(link, change));
  const present = () => [...ws.notes.values()].filter((note) => note.presence === 'present');
  const noteCalled = (title) => present().find((note) => note.title === title);
  return {
    ...opened,
    link,
    folder,
    noteCalled,
    titles: () =>
      present()
        .map((note) => note.title)
        .sort(),
    body: (title) => readBody(ws, noteCalled(title).id),
    skipped: () => Object.fromEntries(link.files.skipped().map((file) => [file.path, file.cause])),
    /** Each version's body, with its reason. */
    async versions(title) {
      const list = await versionsOf(ws, noteCalled(title).id);
      const pairs = list.map(async ({ id, reason }) => [await readVersion(ws, id), reason]);
      return Object.fromEntries(await Promise.all(pairs));
    },
    /** Lists the folder, and runs rounds until there is nothing left to do. */
    async sync() {
      link.wantsListing = true;
      for (let round = 0; round < 12; round++) if (await syncRound(link)) return;
      throw new Error('Sync did not settle.');
    },
    async restart(next = folder) {
      unsubscribe();
      return attach(await opened.restart(), next);
    },
  };
}

export async function syncDevice(folder, name, clock = { now: at(9) }) {
  return attach(await testWorkspace({ name, clock }), folder);
}

/** Two devices on one folder, with one clock. */
export async function twoDevices(files = {}) {
  const clock = { now: at(8) };
  const folder = new MemoryFolder('memory', () => clock.now);
  for (const [path, text] of Object.entries(files)) putText(folder, path, text);
  const a = await syncDevice(folder, 'a', clock);
  const b = await syncDevice(folder, 'b', clock);
  async function syncBoth() {
    for (const device of [a, b, a]) await device.sync();
  }
  await syncBoth();
  return { folder, clock, a, b, syncBoth };
}

export const putText = (folder, path, text) =>
  folder.put(path, typeof text === 'string' ? toBytes(text) : text);

export const textOf = (folder, path) => Buffer.from(folder.get(path).bytes).toString();

/** The files outside `.app`. */
export const pathsIn = (folder) =>
  [...folder.files.values()]
    .map(({ path }) => path)
    .filter((path) => !path.startsWith('.app/'))
    .sort();
