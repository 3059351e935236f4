import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { BoardCard } from '../../../domain/board/boardCard';
import { LANE_GAP } from '../../../domain/board/laneLayout';
import type { Offsets } from '../../../domain/board/rowLayout';
import type { Stage } from '../../../domain/board/stageSchema';
import type { Point } from '../../../domain/geometry';
import { frameOf, type Frame } from '../frame';

export interface ListZone {
  stage: Stage;
  view: RefObject<View | null>;
  cards: readonly BoardCard[];
  offsets: Offsets;
}

/** The views that a drag has to know about. Those of a stage are keyed by its id. */
export const zones = {
  areas: new Map<'board' | 'lanes' | 'strip', View>(),
  columns: new Map<string, View>(),
  chips: new Map<string, View>(),
  lists: new Map<string, ListZone>(),
};

/** A ref that keeps a view in one of the maps above while it is mounted. */
export function zoneRef<Key>(views: Map<Key, View>, key: Key) {
  return (view: View | null) => void (view ? views.set(key, view) : views.delete(key));
}

export function holds(frame: Frame | null, { x, y }: Point): frame is Frame {
  if (!frame) return false;
  return x >= frame.x && x <= frame.x + frame.width && y >= frame.y && y <= frame.y + frame.height;
}

/** The stage whose view spans `x`. The space between two views is shared out between them. */
export function stageAt(views: ReadonlyMap<string, View>, x: number): string | null {
  for (const [stageId, view] of views) {
    const frame = frameOf(view);
    if (frame && Math.abs(x - frame.x - frame.width / 2) <= (frame.width + LANE_GAP) / 2) {
      return stageId;
    }
  }
  return null;
}
