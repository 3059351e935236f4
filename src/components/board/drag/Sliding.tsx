import type { ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';
import { slideMs } from '../motion';

export interface SlidingProps extends ViewProps {
  /** How far down it is drawn. Null outside a drag, when it is back in place at once. */
  shift: number | null;
}

/** A row that slides aside for a dragged card. */
export function Sliding({ shift, style, ...props }: SlidingProps) {
  const slide = {
    transform: [{ translateY: shift ?? 0 }],
    transitionProperty: 'transform',
    transitionDuration: shift === null ? 0 : slideMs(),
  } as const;
  return <Animated.View {...props} style={[style, slide]} />;
}
