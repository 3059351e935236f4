import { useRef, useState } from 'react';
import type { GestureResponderEvent, LayoutChangeEvent, ViewProps } from 'react-native';
import { haptics } from '../../platform/haptics';

interface Drag {
  from: number;
  to: number;
  /** How far the row is from its place, and the height of one row. */
  offset: number;
  height: number;
}

/** Reorders a short list of equally tall rows by a handle on each. */
export function useRowDrag(count: number, onDrop: (from: number, to: number) => void) {
  const [drag, setDrag] = useState<Drag | null>(null);
  const rowHeight = useRef(1);
  const startY = useRef(0);

  const dragAt = (from: number, event: GestureResponderEvent): Drag => {
    const height = rowHeight.current;
    const moved = event.nativeEvent.pageY - startY.current;
    const offset = Math.max(-from * height, Math.min(moved, (count - 1 - from) * height));
    return { from, to: from + Math.round(offset / height), offset, height };
  };

  const handleProps = (index: number): ViewProps => ({
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: (event) => {
      startY.current = event.nativeEvent.pageY;
      haptics.lift();
      setDrag(dragAt(index, event));
      // Keeps Android's scroll view from taking the touch.
      return true;
    },
    onResponderMove: (event) => setDrag(dragAt(index, event)),
    onResponderRelease: (event) => {
      const { to } = dragAt(index, event);
      setDrag(null);
      if (to !== index) onDrop(index, to);
    },
    onResponderTerminate: () => setDrag(null),
  });

  /** The dragged row follows the pointer, and those it has passed close up behind it. */
  const shiftOf = (index: number): number => {
    if (!drag) return 0;
    if (index === drag.from) return drag.offset;
    if (index > drag.from) return index <= drag.to ? -drag.height : 0;
    return index >= drag.to ? drag.height : 0;
  };

  const measureList = (event: LayoutChangeEvent) => {
    rowHeight.current = event.nativeEvent.layout.height / count;
  };

  return { lifted: drag?.from ?? null, handleProps, shiftOf, measureList };
}
