import { useSyncExternalStore } from 'react';
import { dateOf, dayOf, shiftDay, type Day } from '../domain/dates/day';
import { onWaking } from '../platform/waking';

const listeners = new Set<() => void>();
let today: Day = dayOf(Date.now());
let midnight: ReturnType<typeof setTimeout> | undefined;
let stopWatching: (() => void) | undefined;

function refresh() {
  const before = today;
  today = dayOf(Date.now());
  clearTimeout(midnight);
  midnight = setTimeout(refresh, dateOf(shiftDay(today, 1)).getTime() - Date.now());
  if (today !== before) listeners.forEach((listener) => listener());
}

/** One timer serves every row on screen. */
function subscribe(listener: () => void) {
  listeners.add(listener);
  if (listeners.size === 1) {
    stopWatching = onWaking(refresh);
    refresh();
  }
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearTimeout(midnight);
    stopWatching?.();
  };
}

/** With nobody watching, the kept date may be stale. */
const read = () => (listeners.size > 0 ? today : dayOf(Date.now()));

/** The device's date. It rolls over at midnight and on resume. */
export function useToday(): Day {
  return useSyncExternalStore(subscribe, read);
}
