import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { AssistantId } from '../domain/handOff/assistants';
import { preferences } from '../platform/preferences';

/** The assistant that was chosen last. */
export const useHandOffStore = create<{ assistant: AssistantId }>()(
  persist(() => ({ assistant: 'claude' as AssistantId }), {
    name: 'hand-off',
    storage: createJSONStorage(() => preferences),
  }),
);

export function chooseAssistant(assistant: AssistantId): void {
  useHandOffStore.setState({ assistant });
}
