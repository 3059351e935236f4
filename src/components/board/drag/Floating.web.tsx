import { View, type ViewProps, type ViewStyle } from 'react-native';

let element: HTMLElement | null = null;
let transform = '';

export function moveFloating(x: number, y: number): void {
  transform = `translate(${x}px, ${y}px)`;
  if (element) element.style.transform = transform;
}

function attach(view: View | null): void {
  element = view as unknown as HTMLElement | null;
  if (element) element.style.transform = transform;
  else transform = '';
}

const OWN_LAYER = { willChange: 'transform' } as ViewStyle;

/** A view that follows the pointer, without React. */
export function Floating({ style, ...props }: ViewProps) {
  return <View {...props} ref={attach} style={[style, OWN_LAYER]} />;
}
