import { useEffect } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { DragSourceProps } from './DragSource';
import { watchPointer } from './watchPointer.web';

/** Starts drags from one column. Plain pointer events keep two large libraries out of start-up. */
export function DragSource({ stageId, ref, children }: DragSourceProps) {
  useEffect(() => watchPointer(ref.current as unknown as HTMLElement, stageId), [ref, stageId]);
  return (
    <View ref={ref} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, userSelect: 'none', WebkitTouchCallout: 'none' } as ViewStyle,
});
