import { StyleSheet, View } from 'react-native';
import { radius } from '../../../theme/metrics';
import { useColours } from '../../../theme/useColours';
import { cardStyles } from '../card/cardStyles';

/** Marks where a dragged card will land. */
export function DropGap({ top, height }: { top: number; height: number }) {
  const { primary, hovered } = useColours();
  return (
    <View testID="drop-gap" style={[cardStyles.row, styles.place, { top, height }]}>
      <View style={[styles.outline, { borderColor: primary, backgroundColor: hovered }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: 0, right: 0 },
  outline: { flex: 1, borderWidth: 1.5, borderStyle: 'dashed', borderRadius: radius.md },
});
