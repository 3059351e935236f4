import { nativeStore } from '../../modules/store-billing';
import { storeBilling } from '../../src/platform/billing/storeBilling';

jest.mock('../../modules/store-billing', () => ({
  nativeStore: { products: jest.fn(), purchase: jest.fn(), purchases: jest.fn(), sync: jest.fn() },
}));

const LIFETIME = { productId: 'pro_lifetime', state: 'active', isTrial: false };
const unreachable = new Error(
  "Call to function 'StoreBilling.x' has been rejected.\n→ Caused by: No network.",
);

beforeEach(() => Object.values(nativeStore).forEach((call) => call.mockReset()));

it('offers the year first, with a trial only for those who may have it', async () => {
  const products = (hasTrial) => [
    { id: 'pro_lifetime', price: '59,99 €', hasTrial: false },
    { id: 'pro_yearly', price: '19,99 €', hasTrial },
  ];
  nativeStore.products.mockResolvedValueOnce(products(true)).mockResolvedValueOnce(products(false));
  expect(await storeBilling.getOffers()).toEqual([
    { id: 'yearly', price: '19,99 €', trialDays: 7 },
    { id: 'lifetime', price: '59,99 €', trialDays: 0 },
  ]);
  expect((await storeBilling.getOffers())[0].trialDays).toBe(0);
});

it('rejects when nothing is on sale', async () => {
  nativeStore.products.mockResolvedValue([]);
  await expect(storeBilling.getOffers()).rejects.toThrow('nothing on sale');
});

it('unlocks from what the store holds after a purchase', async () => {
  nativeStore.purchase.mockResolvedValue('purchased');
  nativeStore.purchases.mockResolvedValue([LIFETIME]);
  expect(await storeBilling.purchase('lifetime')).toMatchObject({
    entitlement: { kind: 'lifetime' },
  });
  expect(nativeStore.purchase).toHaveBeenCalledWith('pro_lifetime', false);
});

it.each(['pending', 'cancelled'])('passes on a %s purchase', async (outcome) => {
  nativeStore.purchase.mockResolvedValue(outcome);
  expect(await storeBilling.purchase('yearly')).toEqual({ outcome });
});

it('does not call a paid purchase failed when the store then goes quiet', async () => {
  nativeStore.purchase.mockResolvedValue('purchased');
  nativeStore.purchases.mockRejectedValue(unreachable);
  expect(await storeBilling.purchase('yearly')).toEqual({ outcome: 'pending' });
});

it('rejects, rather than answering "no Pro", when the store is unreachable', async () => {
  nativeStore.purchases.mockRejectedValue(unreachable);
  await expect(storeBilling.getEntitlement()).rejects.toThrow(
    /^The store did not answer\. No network\.$/,
  );
});

it('asks the store afresh only on Restore', async () => {
  nativeStore.purchases.mockResolvedValue([LIFETIME]);
  await storeBilling.getEntitlement();
  expect(nativeStore.sync).not.toHaveBeenCalled();
  expect(await storeBilling.restore()).toMatchObject({ pro: true });
  expect(nativeStore.sync).toHaveBeenCalledTimes(1);
});
