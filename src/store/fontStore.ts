import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { preferences } from '../platform/preferences';

/** The font of notes that have none of their own. Null is the system's. */
export const useFontStore = create<{ defaultFont: string | null }>()(
  persist(() => ({ defaultFont: null as string | null }), {
    name: 'default-font',
    storage: createJSONStorage(() => preferences),
  }),
);

export function setDefaultFont(defaultFont: string): void {
  useFontStore.setState({ defaultFont });
}
