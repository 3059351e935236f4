import { Scroller } from './Scroller';

/** The row of columns. */
export const laneScroller = new Scroller('x');
/** The strip of stage chips on a phone. */
export const stripScroller = new Scroller('x');

const byStage = new Map<string, Scroller>();

export function columnScroller(stageId: string): Scroller {
  const scroller = byStage.get(stageId) ?? new Scroller('y');
  byStage.set(stageId, scroller);
  return scroller;
}

export function scrollColumnsToTop(): void {
  for (const scroller of byStage.values()) if (scroller.position > 0) scroller.scrollTo(0);
}
