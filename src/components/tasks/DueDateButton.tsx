import type { Day } from '../../domain/dates/day';
import { dueWords } from '../../domain/tasks/dueWords';
import { useToday } from '../../hooks/useToday';
import { DateChip } from './DateChip';

interface Props {
  value: Day | null;
  done?: boolean;
  onChange: (day: Day | null) => void;
}

/** Shows a due date, and opens the date control. */
export function DueDateButton({ value, done, onChange }: Props) {
  const today = useToday();
  const words = value ? dueWords(value, today, done) : 'No date';
  return (
    <DateChip label={words} aria-label={`Due date: ${words}`} value={value} onChange={onChange} />
  );
}
