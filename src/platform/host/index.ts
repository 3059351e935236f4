import type { Host } from './host';

export const host: Host = {
  workspaceId: async () => 'main',
  sandboxStore: __DEV__,
  // A phone runs one copy of the app.
  claim: async () => {},
};
