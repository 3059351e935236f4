import { AppState } from 'react-native';

/** Calls back whenever the app may be about to end without another chance to save. */
export function onLeaving(listener: () => void): void {
  AppState.addEventListener('change', (state) => state !== 'active' && listener());
}
