import type { Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type PressableStateCallbackType,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useColours } from '../theme/useColours';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The key that Pressable leaves out on the web: Enter for links, Space for boxes, radios and tabs. */
function missingKeyProps({ role, disabled, onPress }: TouchableProps) {
  if (Platform.OS !== 'web' || disabled || !role || role === 'button') return null;
  const key = role === 'link' ? 'Enter' : ' ';
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== key || event.target !== event.currentTarget) return;
      event.preventDefault();
      if (!event.repeat) onPress?.();
    },
  };
}

/** Anything that can be pressed: a button by default, shaded under a pointer or a finger. */
export function Touchable({ style, onPress, ...props }: TouchableProps) {
  const colours = useColours();
  // An inset shadow shades any ground, filled or clear, without another view.
  const shade = ({ pressed, hovered }: PressableStateCallbackType & { hovered?: boolean }) =>
    (pressed || hovered) && {
      boxShadow: `inset 0 0 0 999px ${pressed ? colours.pressed : colours.hovered}`,
    };
  return (
    <Pressable
      role="button"
      {...missingKeyProps({ ...props, onPress })}
      {...props}
      onPress={onPress && (() => onPress())}
      style={(state) => [style, shade(state)]}
    />
  );
}
