import { openURL } from 'expo-linking';

/** Opens an address in the system's browser. The caller has checked its scheme. */
export async function openWebPage(url: string): Promise<void> {
  await openURL(url);
}
