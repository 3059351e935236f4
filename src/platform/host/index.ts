import type { Host } from './host';

export const host: Host = { workspaceId: async () => 'main' };
