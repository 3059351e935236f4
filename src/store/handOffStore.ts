import { create } from 'zustand';
import type { AssistantId } from '../domain/handOff/assistants';

interface HandOffState {
  assistant: AssistantId;
  /** By task id, so that closing the sheet loses no typing. */
  instructions: Readonly<Record<string, string>>;
}

export const useHandOffStore = create<HandOffState>(() => ({
  assistant: 'claude',
  instructions: {},
}));

export function chooseAssistant(assistant: AssistantId): void {
  useHandOffStore.setState({ assistant });
}

export function typeInstructions(taskId: string, text: string): void {
  useHandOffStore.setState((state) => ({
    instructions: { ...state.instructions, [taskId]: text },
  }));
}
