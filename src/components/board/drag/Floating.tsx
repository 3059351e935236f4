import type { ViewProps } from 'react-native';
import Animated, { makeMutable, useAnimatedStyle } from 'react-native-reanimated';

/** How far the pointer has come since the lift. The gesture writes it on the UI thread. */
export const translation = makeMutable({ x: 0, y: 0 });

/** A view that follows the pointer. */
export function Floating({ style, ...props }: ViewProps) {
  const moved = useAnimatedStyle(() => {
    const { x, y } = translation.value;
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return <Animated.View {...props} style={[style, moved]} />;
}
