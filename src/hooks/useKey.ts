import { useEffect, useEffectEvent } from 'react';
import { listenForKeys } from '../platform/keys';
import type { KeyHandler, KeyPress } from '../platform/keys/keyPress';
import { useScreenActive } from './useScreenActive';

/** Hears every key while this screen is in front. Return true to use the key up. */
export function useKey(handler: KeyHandler, enabled = true): void {
  const listening = useScreenActive() && enabled;
  const onKey = useEffectEvent(handler);
  useEffect(
    () => (listening ? listenForKeys((press: KeyPress) => onKey(press)) : undefined),
    [listening],
  );
}
