import type { KeyHandler } from './keyPress';

/** Phones give an app no key events outside its text fields. */
export function listenForKeys(_handler: KeyHandler): () => void {
  return () => {};
}
