import { createContext, use } from 'react';

export const ScreenActiveContext = createContext(true);

/** False while this screen is mounted under another screen or behind another tab. */
export function useScreenActive(): boolean {
  return use(ScreenActiveContext);
}
