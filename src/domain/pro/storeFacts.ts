import { NO_ENTITLEMENT } from './entitlement';
import type { Entitlement } from './entitlementSchema';

/** The same ids are set up in App Store Connect and in Play Console. */
export const PRODUCT_IDS = { yearly: 'pro_yearly', lifetime: 'pro_lifetime' } as const;

export interface StoreProduct {
  id: string;
  /** In the user's currency, as the store writes it. */
  price: string;
  /** False too for someone who has already had the trial. */
  hasTrial: boolean;
}

export interface StorePurchase {
  productId: string;
  state: 'active' | 'pending' | 'suspended';
  isTrial: boolean;
  /** Absent for a one-time purchase, and always on Play. */
  expiresAt?: number;
}

/** What a store's complete, successful answer entitles the user to. */
export function entitlementOf(purchases: readonly StorePurchase[], now: number): Entitlement {
  const end = (purchase: StorePurchase) => purchase.expiresAt ?? Number.MAX_SAFE_INTEGER;
  const live = purchases.filter((purchase) => purchase.state === 'active' && end(purchase) > now);
  if (live.some(({ productId }) => productId === PRODUCT_IDS.lifetime)) {
    return { pro: true, kind: 'lifetime', expiresAt: null };
  }
  const [yearly] = live
    .filter(({ productId }) => productId === PRODUCT_IDS.yearly)
    .sort((a, b) => end(b) - end(a));
  if (!yearly) return NO_ENTITLEMENT;
  return {
    pro: true,
    kind: yearly.isTrial ? 'trial' : 'yearly',
    expiresAt: yearly.expiresAt ?? null,
  };
}
