import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { ActionMenu, type MenuItem } from './ActionMenu';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { measureAnchor, type Anchor } from './overlay/anchor';

interface Props {
  label: string;
  items: readonly MenuItem[];
  icon?: IconName;
}

export function MenuButton({ label, items, icon = 'dots-vertical' }: Props) {
  const button = useRef<View>(null);
  const [anchor, setAnchor] = useState<Anchor | null>(null);
  return (
    <>
      <IconButton
        ref={button}
        icon={icon}
        label={label}
        aria-haspopup="menu"
        aria-expanded={anchor !== null}
        onPress={() => measureAnchor(button.current, setAnchor)}
      />
      <ActionMenu label={label} anchor={anchor} items={items} onClose={() => setAnchor(null)} />
    </>
  );
}
