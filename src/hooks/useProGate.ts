import type { ProFeature } from '../domain/pro/features';
import { navigate } from '../navigation/navigationRef';
import { runOnceUnlocked, useProStore } from '../store/proStore';

/** Runs `run` for a Pro user. Anyone else sees the paywall, and a purchase there goes on to run it. */
function requirePro(feature: ProFeature, run: () => void): void {
  if (useProStore.getState().isPro) return run();
  runOnceUnlocked(run);
  navigate('Paywall', { feature });
}

/** The one gate for the Pro features. */
export function useProGate() {
  return { isPro: useProStore((state) => state.isPro), requirePro };
}
