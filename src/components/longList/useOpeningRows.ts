import { useEffect, useMemo, useState } from 'react';

/** More than a screen holds, or than can be scrolled past before the rest arrive. */
const OPENING_ROWS = 100;
const REST_AFTER_MS = 200;

/** Holds back most of a long list at first: FlashList places every row before it draws any. */
export function useOpeningRows<Item>(
  all: readonly Item[] | null | undefined,
  firstShown?: number | null,
) {
  const [opening, setOpening] = useState(!firstShown && (all?.length ?? 0) > OPENING_ROWS);
  useEffect(() => {
    if (!opening) return;
    const timer = setTimeout(() => setOpening(false), REST_AFTER_MS);
    return () => clearTimeout(timer);
  }, [opening]);
  return useMemo(() => (opening ? all?.slice(0, OPENING_ROWS) : all), [all, opening]);
}
