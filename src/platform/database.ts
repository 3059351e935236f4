import { openDatabaseAsync } from 'expo-sqlite';
import { host } from './host';

/** Opens this workspace's database once this window holds it. */
export async function openWorkspaceDatabase(onHandOver: () => Promise<void>) {
  await host.claim(onHandOver);
  return openDatabaseAsync(`workspace-${await host.workspaceId()}.db`);
}
