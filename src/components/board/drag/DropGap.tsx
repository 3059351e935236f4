import { StyleSheet, View } from 'react-native';
import { radius } from '../../../theme/metrics';
import { useColours } from '../../../theme/useColours';
import { cardStyles } from '../card/cardStyles';

/** Marks where a dragged card will land. */
export function DropGap({ top, height }: { top: number; height: number }) {
  const { primary, hovered } = useColours();
  const place = { height, transform: [{ translateY: top }] };
  return (
    <View testID="drop-gap" style={[cardStyles.row, styles.place, place]}>
      <View style={[styles.outline, { borderColor: primary, backgroundColor: hovered }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', top: 0, left: 0, right: 0 },
  outline: { flex: 1, borderWidth: 1.5, borderStyle: 'dashed', borderRadius: radius.md },
});
