import type { Billing } from './billing';

/** The desktop has no store. */
export const realStore: Billing | null = null;
