// A page hears nothing when a computer wakes from sleep, so the first sign of the user stands in.
const SIGNS = ['visibilitychange', 'focus', 'pointerover', 'pointerdown', 'keydown'];

export function onWaking(listener: () => void): () => void {
  SIGNS.forEach((sign) => window.addEventListener(sign, listener, true));
  return () => SIGNS.forEach((sign) => window.removeEventListener(sign, listener, true));
}
