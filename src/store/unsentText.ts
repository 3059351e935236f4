import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { messageOf } from '../domain/refusal';
import { preferences } from '../platform/preferences';
import { copyText } from '../platform/share/copyText';
import { showMessage } from './messages';

/** Text typed into a field and not yet in any note, by the field's key. It outlives the app. */
const useTexts = create<Partial<Record<string, string>>>()(
  persist(() => ({}), { name: 'unsent-text', storage: createJSONStorage(() => preferences) }),
);

export const unsentText = (key: string) => useTexts.getState()[key] ?? '';
export const useUnsentText = (key: string) => useTexts((texts) => texts[key] ?? '');

/** Call it at each keystroke. Empty text forgets the key. */
export function keepUnsentText(key: string, text: string): void {
  const { [key]: kept = '', ...others } = useTexts.getState();
  if (text !== kept) useTexts.setState(text ? { ...others, [key]: text } : others, true);
}

/** What is kept, by key, once the last run's has been read. */
export async function readUnsentTexts(): Promise<[key: string, text: string][]> {
  if (!useTexts.persist.hasHydrated()) await new Promise(useTexts.persist.onFinishHydration);
  return Object.entries(useTexts.getState()) as [string, string][];
}

/** Says why text could not be saved once its field has gone, and offers a way to get it back. */
export function reportUnsaved(error: unknown, text: string): void {
  showMessage(messageOf(error), { label: 'Copy text', run: () => void copyText(text) });
}
