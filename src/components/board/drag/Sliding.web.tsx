import { View, type ViewStyle } from 'react-native';
import { slideMs } from '../motion';
import type { SlidingProps } from './Sliding';

export function Sliding({ shift, style, ...props }: SlidingProps) {
  const slide = shift !== null && {
    transform: `translateY(${shift}px)`,
    transition: `transform ${slideMs()}ms ease-out`,
  };
  return <View {...props} style={[style, slide as ViewStyle]} />;
}
