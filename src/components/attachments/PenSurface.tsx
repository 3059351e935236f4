import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  PointerType,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import type { PenInput } from './useStrokes';

const kindOf = (type: PointerType) =>
  type === PointerType.STYLUS ? 'pen' : type === PointerType.MOUSE ? 'mouse' : 'finger';

export function PenSurface({ input, children }: { input: PenInput; children: ReactNode }) {
  // Single touches, since a pan's own position is the average of the pen and the palm.
  const gesture = useMemo(() => {
    const lift = ({ changedTouches }: GestureTouchEvent) =>
      changedTouches.forEach(({ id }) => input.up(id));
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onTouchesDown(({ changedTouches, pointerType }) =>
        changedTouches.forEach(({ id, x, y }) => input.down(id, kindOf(pointerType), { x, y })),
      )
      .onTouchesMove(({ changedTouches }) =>
        changedTouches.forEach(({ id, x, y }) => input.move(id, [{ x, y }])),
      )
      .onTouchesUp(lift)
      .onTouchesCancelled(lift);
  }, [input]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Drawing area"
        collapsable={false}
        style={styles.surface}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
});
