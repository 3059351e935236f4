import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { measureAnchor, type Anchor } from './anchor';

/** Ties a menu to the control that opens it: spread `opener` on the control, and `menu` on the menu. */
export function useMenuAnchor() {
  const ref = useRef<View>(null);
  const [anchor, setAnchor] = useState<Anchor | null>(null);
  return {
    opener: {
      ref,
      'aria-haspopup': 'menu',
      'aria-expanded': anchor !== null,
      onPress: () => measureAnchor(ref.current, setAnchor),
    },
    menu: { anchor, onClose: () => setAnchor(null) },
  };
}
