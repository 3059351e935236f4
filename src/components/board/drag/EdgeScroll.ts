import { edgePull, scrollStep } from '../../../domain/board/autoScroll';
import type { Point } from '../../../domain/geometry';
import { frameOf } from '../frame';
import { lanes } from '../lanes';
import type { Scroller } from '../list/Scroller';
import { columnScroller, laneScroller, stripScroller } from '../list/scrollers';
import type { DropTarget } from './dragState';
import { holds, zones } from './dropZones';

/** A card picked up beside an edge scrolls nothing until it has moved this far. */
const INTENT = 16;
/** On a phone, resting this long at the side turns to the next column. */
const PAGE_AFTER_MS = 550;
const PAGE_EDGE = 40;
/** In points a millisecond: too fast to pick a place between two cards. */
const RUSH_SPEED = 0.4;

/** Scrolls whatever a dragged card is held against. One serves one drag. */
export class EdgeScroll {
  /** True while cards rush past under the pointer. */
  rushing = false;
  private movedX = false;
  private movedY = false;
  private restedMs = 0;
  private running: Scroller[] = [];

  constructor(private readonly origin: Point) {}

  step(pointer: Point, target: DropTarget | null, elapsedMs: number): void {
    this.movedX ||= Math.abs(pointer.x - this.origin.x) > INTENT;
    this.movedY ||= Math.abs(pointer.y - this.origin.y) > INTENT;
    const pulls = new Map<Scroller, number>();
    const strip = frameOf(zones.areas.get('strip'));
    const row = frameOf(zones.areas.get('lanes'));
    let pagePull = 0;

    if (holds(strip, pointer)) {
      pulls.set(stripScroller, edgePull(pointer.x, strip.x, strip.x + strip.width) / 2);
    } else if (this.movedX && holds(row, pointer)) {
      const end = row.x + row.width;
      if (lanes.paged) pagePull = edgePull(pointer.x, row.x, end, PAGE_EDGE);
      else pulls.set(laneScroller, edgePull(pointer.x, row.x, end));
    }
    if (this.movedY && target && target.gap !== null) {
      const list = frameOf(zones.lists.get(target.stage.id)?.view.current);
      const pull = list ? edgePull(pointer.y, list.y, list.y + list.height) : 0;
      pulls.set(columnScroller(target.stage.id), pull);
    }

    for (const scroller of this.running) if (!pulls.has(scroller)) scroller.scrollBy(0);
    const moves = [...pulls].map(([scroller, pull]) =>
      scroller.scrollBy(scrollStep(pull, elapsedMs)),
    );
    this.rushing = moves.some((distance) => distance > RUSH_SPEED * elapsedMs);
    this.running = [...pulls.keys()];
    this.turnPage(Math.sign(pagePull), elapsedMs);
  }

  stop(): void {
    for (const scroller of this.running) scroller.scrollBy(0);
  }

  private turnPage(direction: number, elapsedMs: number): void {
    this.restedMs = direction === 0 ? 0 : this.restedMs + elapsedMs;
    if (this.restedMs < PAGE_AFTER_MS) return;
    // The next turn waits for this one's animation as well.
    this.restedMs = -PAGE_AFTER_MS / 2;
    lanes.show(lanes.current() + direction);
  }
}
