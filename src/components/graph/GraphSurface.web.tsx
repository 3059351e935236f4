import { useEffect, useRef, type CSSProperties, type PointerEvent } from 'react';
import type { Point } from '../../domain/geometry';
import type { SurfaceProps } from './surfaceProps';

const TAP_SLOP = 5;
const ZOOM_PER_WHEEL_POINT = 0.002;

function pointIn(
  element: Element,
  { clientX, clientY }: { clientX: number; clientY: number },
): Point {
  const { left, top } = element.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

export function GraphSurface({ controller, onTap, children }: SurfaceProps) {
  const surface = useRef<HTMLDivElement>(null);
  const pointers = useRef(new Map<number, Point>());
  const dragged = useRef(false);

  // React's own wheel listener is passive, so a pinch on a trackpad would zoom the whole page.
  useEffect(() => {
    const element = surface.current!;
    const onWheel = (event: WheelEvent) => {
      event.preventDefault();
      const points = Math.max(-200, Math.min(200, event.deltaY * (event.ctrlKey ? 5 : 1)));
      controller.zoom(Math.exp(-points * ZOOM_PER_WHEEL_POINT), pointIn(element, event));
    };
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => element.removeEventListener('wheel', onWheel);
  }, [controller]);

  const move = (event: PointerEvent) => {
    const from = pointers.current.get(event.pointerId);
    const to = pointIn(event.currentTarget, event);
    if (!from || (!dragged.current && distance(from, to) < TAP_SLOP)) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    dragged.current = true;
    pointers.current.set(event.pointerId, to);
    const other = [...pointers.current.values()].find((point) => point !== to);
    if (other) controller.zoom(distance(to, other) / Math.max(1, distance(from, other)), other);
    else controller.pan({ x: to.x - from.x, y: to.y - from.y });
  };
  const lift = (event: PointerEvent) => pointers.current.delete(event.pointerId);

  return (
    <div
      ref={surface}
      data-testid="graph"
      style={style}
      onPointerDown={(event) => {
        if (event.button !== 0) return;
        if (event.isPrimary) pointers.current.clear();
        dragged.current = !event.isPrimary;
        pointers.current.set(event.pointerId, pointIn(event.currentTarget, event));
      }}
      onPointerMove={move}
      onPointerUp={lift}
      onPointerCancel={lift}
      onClick={(event) =>
        event.detail > 0 && !dragged.current && onTap(pointIn(event.currentTarget, event))
      }
    >
      {children}
    </div>
  );
}

const style: CSSProperties = {
  flex: 1,
  position: 'relative',
  overflow: 'clip',
  cursor: 'grab',
  touchAction: 'none',
  userSelect: 'none',
};
