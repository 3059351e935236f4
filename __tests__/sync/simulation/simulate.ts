import assert from 'node:assert/strict';
import { boardOf } from '../../support/testWorkspace';
import { USER_ACTIONS } from './userActions';
import { visibleBodies, World } from './world';

const STEPS = 60;
const MISHAPS = ['crashes', 'crashes', 'full disks', 'refusals', 'empty listings'];

async function step(world) {
  const { dice } = world;
  const device = dice.pick(world.devices);
  const roll = dice.below(100);
  world.tick();
  if (roll < 55) await world.act(device, dice.pick(USER_ACTIONS));
  else if (roll < 60) await world.editOutside(device);
  if (dice.chance(0.5)) world.carry(device, dice.pick([0.3, 0.7, 1]), { mayTear: true });
  if (dice.chance(0.7)) await world.round(device, dice.chance(0.3) ? dice.pick(MISHAPS) : null);
  if (dice.chance(0.5)) world.carry(device, dice.pick([0.3, 0.7, 1]), { mayTear: true });
}

/** All that a user can see of the workspace. */
async function viewOf(device) {
  const { ws } = device;
  const notes = [...(await visibleBodies(device))].map(([id, body]) => {
    const { title, fontFamily, folder } = ws.notes.get(id);
    return [id, { title, fontFamily, folder, body }];
  });
  return {
    notes: Object.fromEntries(notes),
    board: Object.entries(boardOf(ws)),
    checks: Object.fromEntries(ws.records.check),
  };
}

/** A version counts only if the device knows its note, since otherwise no screen leads to it. */
async function lostOn(device, world) {
  const rows = await device.db.getAllAsync('SELECT note_id, body FROM versions');
  const versions = rows.filter((row) => device.ws.notes.has(row.note_id));
  const bodies = (await visibleBodies(device)).values();
  const kept = new Set(['', ...bodies, ...versions.map(({ body }) => JSON.parse(body))]);
  return [...world.saved].filter((body) => !world.replaced.has(body) && !kept.has(body));
}

/** Runs one seed, adds what happened in it to `tally`, and throws if a promise was broken. */
export async function simulate(seed, tally = {}) {
  const world = new World(seed, tally);
  try {
    for (const skew of [-1, 0, 1]) await world.addDevice(`d${skew + 1}`, skew);
    for (let count = 0; count < STEPS; count++) await step(world);
    await world.settle();
    const expected = await viewOf(world.devices[0]);
    // A fourth device has only the folder to go by.
    await world.addDevice('fresh', 0);
    await world.settle();

    for (const device of world.devices) {
      const where = `Seed ${seed}, device ${device.ws.deviceId}`;
      assert.deepEqual({ where, lost: await lostOn(device, world) }, { where, lost: [] });
      assert.deepEqual({ where, ...(await viewOf(device)) }, { where, ...expected });
    }
  } finally {
    for (const { db } of world.devices) await db.closeAsync();
  }
}
