import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { describeStreak } from '../../domain/habits/streaks';
import { space } from '../../theme/metrics';
import { useColours } from '../../theme/useColours';
import { CardSurface } from '../CardSurface';
import { Hint } from '../Hint';

export function StreakFigures({ current, longest }: { current: number; longest: number }) {
  const colours = useColours();
  const figures = [
    { id: 'current-streak', label: 'Current streak', days: current, color: colours.primary },
    { id: 'longest-streak', label: 'Longest streak', days: longest, color: colours.onSurface },
  ];
  return (
    <View style={styles.row}>
      {figures.map(({ id, label, days, color }) => (
        <CardSurface key={id} accessible style={styles.figure}>
          <Hint>{label}</Hint>
          <Text testID={id} variant="headlineMedium" style={[styles.days, { color }]}>
            {describeStreak(days)}
          </Text>
        </CardSurface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  figure: { flex: 1, padding: space.lg },
  days: { fontWeight: '700' },
});
