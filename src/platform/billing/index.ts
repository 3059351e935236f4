import type { Billing } from './billing';
import { storeBilling } from './storeBilling';

export const realStore: Billing | null = storeBilling;
