import { StyleSheet } from 'react-native';
import type { Day } from '../../domain/dates/day';
import { openTab } from '../../navigation/navigationRef';
import { useHabitsStore } from '../../store/habitsStore';
import { Button } from '../Button';
import { HabitRow } from '../habits/HabitRow';
import { Section } from '../Section';

export function TodayHabits({ today }: { today: Day }) {
  const tracked = useHabitsStore((state) => state.tracked);
  return (
    <Section title="Habits">
      {tracked.map((habit) => (
        <HabitRow key={habit.id} habit={habit} today={today} />
      ))}
      {tracked.length === 0 && (
        <Button
          kind="tonal"
          icon="repeat"
          label="Track a routine"
          onPress={() => openTab('Habits')}
          style={styles.start}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  start: { alignSelf: 'flex-start' },
});
