import { AccessibilityInfo } from 'react-native';

/** Says something to a screen reader's user, and shows nothing. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}
