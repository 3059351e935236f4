import type { Entitlement } from './entitlementSchema';

export const NO_ENTITLEMENT: Entitlement = { pro: false, kind: 'none', expiresAt: null };

export function isInForce({ pro, expiresAt }: Entitlement, now: number): boolean {
  return pro && (expiresAt === null || expiresAt > now);
}

export function isSameEntitlement(a: Entitlement, b: Entitlement): boolean {
  return a.pro === b.pro && a.kind === b.kind && a.expiresAt === b.expiresAt;
}
