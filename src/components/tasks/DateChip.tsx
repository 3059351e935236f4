import { useRef, useState, type ComponentProps } from 'react';
import type { View } from 'react-native';
import type { Day } from '../../domain/dates/day';
import { measureAnchor, type Anchor } from '../overlay/anchor';
import { PillChip } from '../PillChip';
import { DueDateMenu } from './DueDateMenu';

type Props = Pick<ComponentProps<typeof PillChip>, 'label' | 'aria-label' | 'role' | 'selected'> & {
  value: Day | null;
  onChange: (day: Day | null) => void;
};

/** A chip that opens the date control. */
export function DateChip({ value, onChange, ...chipProps }: Props) {
  const chip = useRef<View>(null);
  const [anchor, setAnchor] = useState<Anchor | null>(null);
  return (
    <>
      <PillChip
        {...chipProps}
        ref={chip}
        icon="calendar-blank-outline"
        aria-haspopup="menu"
        onPress={() => measureAnchor(chip.current, setAnchor)}
      />
      <DueDateMenu
        anchor={anchor}
        value={value}
        onChange={onChange}
        onClose={() => setAnchor(null)}
      />
    </>
  );
}
