import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

export type Layout = 'phone' | 'tablet' | 'desktop';

function subscribe(onChange: () => void) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

function currentLayout(): Layout {
  const { width, height } = Dimensions.get('window');
  // A low, wide window has no height to spare for a bottom bar.
  if (width < (width > height ? 560 : 700)) return 'phone';
  return width < 1100 ? 'tablet' : 'desktop';
}

/** The window's size class. It renders again only when the class changes. */
export function useLayout(): Layout {
  return useSyncExternalStore(subscribe, currentLayout);
}

const isTextLarge = () => Dimensions.get('window').fontScale > 1.3;

/** True when the system's text size calls for stacking what otherwise sits side by side. */
export function useLargeText(): boolean {
  return useSyncExternalStore(subscribe, isTextLarge);
}
