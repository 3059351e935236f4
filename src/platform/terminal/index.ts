import type { Terminal } from './terminal';

/** Phones have none. */
export const terminal: Terminal | null = null;
