import { AppState } from 'react-native';

/** Calls back whenever time may have passed with no timer running. */
export function onWaking(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
