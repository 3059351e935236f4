import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SurfaceProps } from './surfaceProps';

export function GraphSurface({ controller, onTap, children }: SurfaceProps) {
  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => controller.pan({ x: changeX, y: changeY }));
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) =>
        controller.zoom(scaleChange, { x: focalX, y: focalY }),
      );
    const tap = Gesture.Tap()
      .runOnJS(true)
      .onStart(({ x, y }) => onTap({ x, y }));
    return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
  }, [controller, onTap]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.surface}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
});
