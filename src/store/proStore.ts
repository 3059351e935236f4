import { create } from 'zustand';

export const useProStore = create(() => ({
  isPro: false,
  onUnlocked: null as (() => void) | null,
}));

export function runOnceUnlocked(onUnlocked: (() => void) | null): void {
  useProStore.setState({ onUnlocked });
}
