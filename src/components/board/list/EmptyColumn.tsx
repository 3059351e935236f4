import { StyleSheet, Text, View } from 'react-native';
import type { Column } from '../../../domain/board/columns';
import { space } from '../../../theme/metrics';
import { useColours } from '../../../theme/useColours';

/** `quiet` keeps the room but not the words, while a card is being dragged. */
export function EmptyColumn({ column, quiet }: { column: Column; quiet: boolean }) {
  const color = useColours().onSurfaceVariant;
  const { total, matching } = column;
  const words = total === 0 ? 'No cards' : matching === 0 ? 'No cards match' : 'Nothing recent';
  return <View style={styles.room}>{!quiet && <Text style={{ color }}>{words}</Text>}</View>;
}

const styles = StyleSheet.create({
  room: { minHeight: 160, alignItems: 'center', padding: space.xl },
});
