import { LANE_GAP, LANE_MARGIN } from '../../domain/board/laneLayout';
import { heightAt, rowAt, topOf, type Offsets } from '../../domain/board/rowLayout';
import { laneScroller } from './list/scrollers';
import { prefersStillness } from './motion';

/** The row of columns as it is laid out now, for the code that scrolls it from outside. */
class Lanes {
  /** One column at a time, as on a phone. */
  paged = false;
  private offsets: Offsets = new Float64Array(1);

  setLayout(offsets: Offsets, paged: boolean, contentWidth: number): void {
    this.offsets = offsets;
    this.paged = paged;
    laneScroller.setContent(contentWidth);
    laneScroller.refresh();
  }

  /** The column in front: the one whose left edge is nearest to the view's. */
  current = (): number => {
    const { position } = laneScroller;
    const index = rowAt(this.offsets, position);
    const mostlyGone = position - topOf(this.offsets, index) > heightAt(this.offsets, index) / 2;
    return Math.max(0, Math.min(this.offsets.length - 2, mostlyGone ? index + 1 : index));
  };

  show(index: number, animated = !prefersStillness()): void {
    const start = topOf(this.offsets, Math.min(index, this.offsets.length - 2));
    const end = topOf(this.offsets, index + 1) - LANE_GAP + 2 * LANE_MARGIN;
    if (this.paged) laneScroller.scrollTo(start, animated);
    else laneScroller.show(start, end, animated);
  }
}

export const lanes = new Lanes();
