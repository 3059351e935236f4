import type { View } from 'react-native';
import type { Point, Size } from '../../domain/geometry';

export type Frame = Point & Size;

/** Where a view is in the window right now. Unlike `measureInWindow`, this answers at once. */
export function frameOf(view: View | null | undefined): Frame | null {
  return view?.getBoundingClientRect() ?? null;
}
