import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dateOf, dayOf, shiftDay, type Day } from '../domain/dates/day';

const listeners = new Set<() => void>();
let today: Day = dayOf(Date.now());
let midnight: ReturnType<typeof setTimeout> | undefined;
let resume: { remove(): void } | undefined;

function refresh() {
  today = dayOf(Date.now());
  clearTimeout(midnight);
  midnight = setTimeout(refresh, dateOf(shiftDay(today, 1)).getTime() - Date.now());
  listeners.forEach((listener) => listener());
}

/** One timer and one resume listener serve every row on screen. */
function subscribe(listener: () => void) {
  listeners.add(listener);
  if (listeners.size === 1) {
    resume = AppState.addEventListener('change', refresh);
    refresh();
  }
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearTimeout(midnight);
    resume?.remove();
  };
}

/** The device's date. It rolls over at midnight and on resume. */
export function useToday(): Day {
  return useSyncExternalStore(subscribe, () => today);
}
