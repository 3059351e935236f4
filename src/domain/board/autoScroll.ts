/** How close to an edge a drag starts to scroll, in points. */
const EDGE = 56;
/** In points a millisecond. */
const TOP_SPEED = 1.4;

/** From -1 at or past the start of a span to 1 at or past its end, and 0 away from both. */
export function edgePull(position: number, start: number, end: number, edge = EDGE): number {
  const reach = Math.min(edge, (end - start) / 4);
  if (reach <= 0) return 0;
  const past = (distance: number) => Math.max(0, Math.min(1, 1 - distance / reach));
  return past(end - position) - past(position - start);
}

/** Gentle on entering the edge, so that a card can still be placed there. */
export function scrollStep(pull: number, elapsedMs: number): number {
  return Math.sign(pull) * Math.ceil(pull * pull * TOP_SPEED * elapsedMs);
}
