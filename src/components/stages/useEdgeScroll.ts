import { useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { edgePull, scrollStep } from '../../domain/board/autoScroll';
import { Scroller } from '../board/list/Scroller';
import { measureAnchor } from '../overlay/anchor';

/** Scrolls a list while a drag is held near the top or bottom of `frame`, the view around it. */
export function useEdgeScroll(dragging: boolean, pointerY: RefObject<number | null>) {
  const [scroller] = useState(() => new Scroller('y'));
  const frame = useRef<View>(null);

  useEffect(() => {
    if (!dragging) return;
    let [top, bottom] = [0, 0];
    measureAnchor(frame.current, ({ y, height = 0 }) => ([top, bottom] = [y, y + height]));
    let last: number | undefined;
    let request = requestAnimationFrame(function step(now) {
      const pull = pointerY.current === null ? 0 : edgePull(pointerY.current, top, bottom);
      scroller.scrollBy(scrollStep(pull, now - (last ?? now)));
      last = now;
      request = requestAnimationFrame(step);
    });
    return () => {
      cancelAnimationFrame(request);
      scroller.scrollBy(0);
    };
  }, [dragging, pointerY, scroller]);

  return { scroller, frame };
}
