import { useRef, useState } from 'react';
import type { View } from 'react-native';
import type { Day } from '../../domain/dates/day';
import { dueWords } from '../../domain/tasks/dueWords';
import { useToday } from '../../hooks/useToday';
import { measureAnchor, type Anchor } from '../overlay/anchor';
import { PillChip } from '../PillChip';
import { DueDateMenu } from './DueDateMenu';

interface Props {
  value: Day | null;
  done?: boolean;
  onChange: (day: Day | null) => void;
}

/** Shows a due date, and opens the date control. */
export function DueDateButton({ value, done, onChange }: Props) {
  const today = useToday();
  const button = useRef<View>(null);
  const [anchor, setAnchor] = useState<Anchor | null>(null);
  const words = value ? dueWords(value, today, done) : 'No date';
  return (
    <>
      <PillChip
        ref={button}
        icon="calendar-blank-outline"
        label={words}
        aria-label={`Due date: ${words}`}
        aria-haspopup="menu"
        onPress={() => measureAnchor(button.current, setAnchor)}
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
