import type { View } from 'react-native';

export function focusView(view: View): void {
  (view as unknown as HTMLElement).focus({ preventScroll: true });
}

export function isControlFocused(): boolean {
  return document.activeElement?.matches('body, [data-testid="board-card"]') === false;
}
