const FREE = { pro: false, kind: 'none', expiresAt: null };
const LIFETIME = { pro: true, kind: 'lifetime', expiresAt: null };

/** Launches the Pro store afresh. `storage` is what the device kept from earlier launches. */
async function launch({ store = null, sandbox = false, storage = new Map() }) {
  jest.resetModules();
  jest.doMock('../../src/platform/billing', () => ({ realStore: store }));
  jest.doMock('../../src/platform/host', () => ({
    host: { sandboxStore: sandbox, workspaceId: async () => 'test', claim: async () => {} },
  }));
  jest.doMock('../../src/platform/preferences', () => ({
    preferences: {
      getItem: async (name) => storage.get(name) ?? null,
      setItem: async (name, value) => void storage.set(name, value),
    },
  }));
  const pro = require('../../src/store/proStore');
  const { workspace } = require('../../src/store/session');
  const { shareEntitlement } = require('../../src/workspace/entitlement');
  await Promise.all([workspace.ready, pro.startPro()]);
  return {
    ...pro,
    storage,
    state: pro.useProStore.getState,
    arrive: (entitlement) => shareEntitlement(workspace, 'other', entitlement),
    shared: () => workspace.queue.onIdle().then(() => [...workspace.records.entitlement.values()]),
  };
}

const storeWith = (owned) => ({
  getEntitlement: jest.fn(async () => owned),
  purchase: async () => ({ outcome: 'purchased', entitlement: LIFETIME }),
});

test('a real purchase is shared with the desktop, and so is its refund', async () => {
  const store = storeWith(FREE);
  const app = await launch({ store });
  expect(await app.shared()).toEqual([]);
  await app.buyPro(store, 'lifetime');
  expect(app.state().isPro).toBe(true);
  expect(await app.shared()).toEqual([LIFETIME]);
  await app.refreshPro();
  expect(app.state().isPro).toBe(false);
  expect(await app.shared()).toEqual([FREE]);
});

test('an unreachable store leaves the entitlement as cached', async () => {
  const { storage } = await launch({ store: storeWith(LIFETIME) });
  const store = { getEntitlement: () => Promise.reject(new Error('offline')) };
  expect((await launch({ store, storage })).state().entitlement).toEqual(LIFETIME);
});

test('an answer that was asked for before a purchase does not undo it', async () => {
  const store = storeWith(FREE);
  const app = await launch({ store });
  let answer;
  store.getEntitlement.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  const refreshed = app.refreshPro();
  await app.buyPro(store, 'lifetime');
  answer(FREE);
  await refreshed;
  expect(app.state().isPro).toBe(true);
});

test('the desktop takes Pro from the folder until it expires, and a phone never does', async () => {
  const desktop = await launch({});
  await desktop.arrive({ pro: true, kind: 'yearly', expiresAt: Date.now() + 3_600_000 });
  expect(desktop.state().isPro).toBe(true);
  await desktop.arrive({ pro: true, kind: 'yearly', expiresAt: Date.now() - 1 });
  expect(desktop.state().isPro).toBe(false);

  const phone = await launch({ store: storeWith(FREE) });
  await phone.arrive(LIFETIME);
  expect(phone.state().isPro).toBe(false);
});

test('a sandbox purchase lasts in the sandbox, is never shared, and unlocks no other run', async () => {
  const app = await launch({ sandbox: true });
  await app.buyPro(app.state().billing, 'yearly');
  expect(await app.shared()).toEqual([]);
  const { storage } = app;
  expect((await launch({ sandbox: true, storage })).state().entitlement.kind).toBe('trial');
  expect((await launch({ storage })).state().isPro).toBe(false);
});
