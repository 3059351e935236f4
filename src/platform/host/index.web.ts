import type { Host } from './host';
import { pageConfig } from './pageConfig';
import { readyStorage } from './readyStorage';
import { becomeSoleWindow } from './soleWindow';

/** Puts the screens and fonts that load on demand in the cache, in case the program stops. */
function prefetchAssets() {
  for (const href of pageConfig.assets) {
    document.head.append(Object.assign(document.createElement('link'), { rel: 'prefetch', href }));
  }
}

export const host: Host = {
  workspaceId: async () => pageConfig.workspaceId,
  sandboxStore: pageConfig.sandboxStore,
  mcpCommand: () => pageConfig.mcpCommand,
  async claim(onHandOver) {
    const { tookOver } = await becomeSoleWindow(onHandOver);
    await readyStorage(pageConfig.workspaceId, tookOver);
    prefetchAssets();
  },
};
