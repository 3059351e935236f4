import { entitlementOf } from '../../src/domain/pro/storeFacts';

const NOW = 1000;
const yearly = (facts = {}) => ({
  productId: 'pro_yearly',
  state: 'active',
  isTrial: false,
  ...facts,
});
const lifetime = (facts = {}) => yearly({ productId: 'pro_lifetime', ...facts });

it.each([
  ['nothing', [], 'none', null],
  ['a trial', [yearly({ isTrial: true, expiresAt: 2000 })], 'trial', 2000],
  ['a paid year', [yearly({ expiresAt: 2000 })], 'yearly', 2000],
  ['a Play subscription, which has no expiry', [yearly()], 'yearly', null],
  ['a year that ends now', [yearly({ expiresAt: NOW })], 'none', null],
  ['a suspended subscription', [yearly({ state: 'suspended' })], 'none', null],
  ['a payment that has not cleared', [lifetime({ state: 'pending' })], 'none', null],
  [
    'lifetime beside a trial',
    [yearly({ isTrial: true, expiresAt: 2000 }), lifetime()],
    'lifetime',
    null,
  ],
  [
    'two subscriptions',
    [yearly({ isTrial: true, expiresAt: 2000 }), yearly({ expiresAt: 3000 })],
    'yearly',
    3000,
  ],
  ['an unknown product', [yearly({ productId: 'tip' })], 'none', null],
])('%s', (_, purchases, kind, expiresAt) => {
  expect(entitlementOf(purchases, NOW)).toEqual({ pro: kind !== 'none', kind, expiresAt });
});
