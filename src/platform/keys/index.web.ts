import type { KeyHandler } from './keyPress';

export function listenForKeys(handler: KeyHandler): () => void {
  const listener = (event: KeyboardEvent) => {
    // Autofill sends key events that have no key.
    if (!event.key || event.isComposing || event.defaultPrevented) return;
    const used = handler({
      key: event.key,
      code: event.code,
      command: event.ctrlKey || event.metaKey,
      shift: event.shiftKey,
      alt: event.altKey,
      inField: event.target instanceof Element && event.target.matches('input, textarea, select'),
      inDialog: document.querySelector('[aria-modal]') !== null,
    });
    if (!used) return;
    event.preventDefault();
    event.stopPropagation();
  };
  // In the capture phase, because text fields and pressables stop keys from bubbling.
  window.addEventListener('keydown', listener, true);
  return () => window.removeEventListener('keydown', listener, true);
}
