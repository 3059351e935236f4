import type { View } from 'react-native';

/** A point or a rectangle in window coordinates. */
export interface Anchor {
  x: number;
  y: number;
  width?: number;
  height?: number;
}

interface Size {
  width: number;
  height: number;
}

/** Calls back with the view's place in the window, to open a menu there. */
export function measureAnchor(view: View | null, onMeasured: (anchor: Anchor) => void): void {
  view?.measureInWindow((x, y, width, height) => onMeasured({ x, y, width, height }));
}

/** Puts a box under its anchor, or over it when only that fits, and keeps it inside `room`. */
export function placeBeside(anchor: Anchor, box: Size, room: Required<Anchor>) {
  const { x, y, width = 0, height = 0 } = anchor;
  const lastLeft = room.x + room.width - box.width;
  const lastTop = room.y + room.height - box.height;
  const left = x <= lastLeft ? x : x + width - box.width;
  const top = y + height <= lastTop ? y + height : y - box.height;
  return {
    left: Math.max(room.x, Math.min(left, lastLeft)),
    top: Math.max(room.y, Math.min(top, lastTop)),
  };
}
