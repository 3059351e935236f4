import { isSameEntitlement, NO_ENTITLEMENT } from '../domain/pro/entitlement';
import type { Entitlement } from '../domain/pro/entitlementSchema';
import { putRecord } from './records';
import { transact } from './transact';
import type { Workspace } from './workspace';

/**
 * Tells the desktop, which has no store, what a phone's store said. Each store has its own record,
 * so that a phone without Pro does not take away what the other kind of phone bought.
 */
export function shareEntitlement(ws: Workspace, store: string, entitlement: Entitlement) {
  return transact(ws, [], (tx) => {
    const shared = ws.records.entitlement.get(store) ?? NO_ENTITLEMENT;
    if (!isSameEntitlement(shared, entitlement)) putRecord(tx, 'entitlement', store, entitlement);
  });
}
