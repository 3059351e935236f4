import { NO_ENTITLEMENT } from '../../domain/pro/entitlement';
import type { Entitlement } from '../../domain/pro/entitlementSchema';
import { preferences } from '../preferences';

// Apart, so that a sandbox purchase never unlocks a run without the sandbox.
const keyOf = (sandbox: boolean) => (sandbox ? 'sandbox-entitlement' : 'entitlement');

/** A cache that cannot be read or written costs nothing but the wait for the store's answer. */
export function readCachedEntitlement(sandbox: boolean): Promise<Entitlement> {
  return preferences
    .getItem(keyOf(sandbox))
    .then((text) => (text ? JSON.parse(text) : NO_ENTITLEMENT))
    .catch(() => NO_ENTITLEMENT);
}

export function writeCachedEntitlement(sandbox: boolean, entitlement: Entitlement): Promise<void> {
  return preferences.setItem(keyOf(sandbox), JSON.stringify(entitlement)).catch(() => {});
}
