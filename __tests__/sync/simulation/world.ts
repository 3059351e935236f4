import { readBodies } from '../../../src/db/repositories/noteRepository';
import { Refusal } from '../../../src/domain/refusal';
import { FolderError } from '../../../src/sync/folder';
import { roleOf } from '../../../src/sync/format/layout';
import { isStub, readNoteFile } from '../../../src/sync/format/noteFile';
import { isUntouched } from '../../../src/workspace/sync/seen';
import { syncRound } from '../../../src/workspace/sync/syncRound';
import { at, putText, syncDevice } from '../../support/syncDevices';
import { Cloud } from './cloud';
import { createDice } from './dice';
import { crashWithFolder, FlakyFolder, isCrash } from './flakyFolder';

const DAY = 24 * 3600_000;

/** The body of each note that is in view, by id. */
export function visibleBodies({ ws, db }) {
  const present = [...ws.notes.values()].filter(
    (note) => note.presence === 'present' && !isUntouched(note),
  );
  return readBodies(
    db,
    present.map((note) => note.id),
  );
}

/** Three devices with clocks a day apart, each with its own copy of the folder. */
export class World {
  devices = [];
  /** Every body that was saved, and those that a user then saw and changed or deleted. */
  saved = new Set();
  replaced = new Set();
  words = 0;

  constructor(seed, tally) {
    this.dice = createDice(seed);
    this.hasCarelessEditor = seed % 5 === 0;
    this.count = (name) => void (tally[name] = (tally[name] ?? 0) + 1);
    this.cloud = new Cloud(this.dice, this.count);
  }

  async addDevice(name, skew) {
    const clock = { now: at(9) + skew * DAY };
    const folder = new FlakyFolder('cloud', () => clock.now);
    const device = await syncDevice(folder, name, clock);
    crashWithFolder(device.db, folder);
    this.devices.push(device);
    return device;
  }

  tick() {
    const elapsed = 1 + this.dice.below(60_000);
    for (const { clock } of this.devices) clock.now += elapsed;
  }

  async act(device, action) {
    const before = await visibleBodies(device);
    try {
      await action({ ws: device.ws, dice: this.dice, word: `w${++this.words}` });
      this.count('user actions');
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
    const after = await visibleBodies(device);
    for (const [id, body] of before) if (after.get(id) !== body) this.replaced.add(body);
    for (const [id, body] of after) if (before.get(id) !== body) this.saved.add(body);
  }

  /** Another program adds a line to a file, or makes one. It counts as saved once the app has seen it. */
  async editOutside(device) {
    const { folder } = device;
    const files = [...folder.files.values()].filter(({ path }) => roleOf(path) === 'note');
    const file = this.dice.chance(0.7) ? this.dice.pick(files) : folder.get('Inbox.md');
    const old = Buffer.from(file?.bytes ?? []);
    let bytes = Buffer.concat([old, Buffer.from(`\n- [ ] w${++this.words}`)]);
    if (file && isStub(old)) return;
    try {
      const { body } = readNoteFile(bytes);
      this.replaced.add(readNoteFile(old).body);
      this.saved.add(body);
      if (this.hasCarelessEditor && this.dice.chance(0.5)) {
        bytes = Buffer.from(body);
        this.count('stripped headers');
      }
    } catch {
      return;
    }
    this.count('outside edits');
    putText(folder, file?.path ?? 'Inbox.md', bytes);
    await this.round(device);
  }

  /** One round of sync. After a crash the device starts again from its database. */
  async round(device, kind = null) {
    const { dice, cloud } = this;
    const cutOf = (bytes) =>
      dice.pick([null, 0, bytes.length, cloud.cutOf(bytes), cloud.cutOf(bytes)]);
    const mishap = kind && { kind, writesBefore: dice.below(6), cutOf };
    device.folder.mishap = mishap;
    device.link.wantsListing = true;
    try {
      return await syncRound(device.link);
    } catch (error) {
      if (!kind || !(isCrash(error) || error instanceof FolderError)) throw error;
      this.count(kind);
      device.folder.mishap = null;
      if (isCrash(error)) Object.assign(device, await device.restart());
      return false;
    } finally {
      device.folder.mishap = null;
    }
  }

  /** Carries a share of the waiting files, in any order. Returns how many. */
  carry({ folder }, share, options) {
    const keys = this.dice
      .shuffled(this.cloud.waiting(folder))
      .filter(() => this.dice.chance(share));
    for (const key of keys) this.cloud.carry(folder, key, options);
    return keys.length;
  }

  /** Lets everything through until nothing moves any more. */
  async settle() {
    for (let pass = 0; pass < 40; pass++) {
      let isStill = true;
      for (const device of this.dice.shuffled(this.devices)) {
        this.tick();
        const arrived = this.carry(device, 1, { mayTear: false });
        const isDone = await this.round(device);
        const left = this.carry(device, 1, { mayTear: false });
        isStill &&= isDone && arrived + left === 0;
      }
      if (isStill) return;
    }
    throw new Error('The devices never came to rest.');
  }
}
