import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

export type Layout = 'phone' | 'tablet' | 'desktop';

function subscribe(onChange: () => void) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

function currentLayout(): Layout {
  const { width } = Dimensions.get('window');
  return width < 700 ? 'phone' : width < 1100 ? 'tablet' : 'desktop';
}

/** The window's size class. It renders again only when the class changes. */
export function useLayout(): Layout {
  return useSyncExternalStore(subscribe, currentLayout);
}
