import { AccessibilityInfo, type View } from 'react-native';

/** Moves the focus, a screen reader's included, without scrolling. */
export function focusView(view: View): void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

/** True when Space and Enter belong to a focused button or link rather than to the board. */
export function isControlFocused(): boolean {
  return false;
}
