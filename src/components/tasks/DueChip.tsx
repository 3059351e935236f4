import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { Day } from '../../domain/dates/day';
import { dueWords } from '../../domain/tasks/dueWords';
import { useToday } from '../../hooks/useToday';
import { radius, space } from '../../theme/metrics';
import { useColours } from '../../theme/useColours';

interface Props {
  dueDate: Day;
  done?: boolean;
}

/** A due date in words. Overdue and today stand out by wording and weight as well as colour. */
export const DueChip = memo(function DueChip({ dueDate, done }: Props) {
  const colours = useColours();
  const today = useToday();
  const pressing = !done && dueDate <= today;
  const [backgroundColor, color] = !pressing
    ? [colours.surfaceVariant, colours.onSurfaceVariant]
    : dueDate === today
      ? [colours.primaryContainer, colours.onPrimaryContainer]
      : [colours.errorContainer, colours.onErrorContainer];
  return (
    <Text style={[styles.chip, pressing && styles.pressing, { backgroundColor, color }]}>
      {dueWords(dueDate, today, done)}
    </Text>
  );
});

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.md,
    overflow: 'hidden',
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '500',
  },
  pressing: { fontWeight: '700' },
});
