import type { View } from 'react-native';

export interface Point {
  x: number;
  y: number;
}

export interface Frame extends Point {
  width: number;
  height: number;
}

/** Where a view is in the window right now. Unlike `measureInWindow`, this answers at once. */
export function frameOf(view: View | null | undefined): Frame | null {
  return view?.getBoundingClientRect() ?? null;
}
