import type { Pairing } from './pairing';
import { EDITED, isTypoFix, similarity } from './similarity';

/** Past this many combinations, only lines at the same offset in their gaps are compared. */
const MAX_COMPARISONS = 100;
/** Between short texts, two letters make another task as often as they fix a typo. */
const MIN_MOVED_LENGTH = 10;

/** Pairs lines that changed where they stand, between neighbours that are paired already. */
export function pairEditedInPlace(pairing: Pairing): void {
  for (let first = 0; first < pairing.after.length; first++) {
    const gap = runFrom(first, 1, (next) => pairing.isFreeNew(next));
    if (gap.length === 0) continue;
    const isFree = (old: number) => pairing.isFreeOld(old);
    const above = pairing.anchorOf(first - 1)!;
    const below = pairing.anchorOf(first + gap.length)!;
    // The two differ when a neighbour has moved.
    const followsAbove = runFrom(above + 1, 1, isFree);
    pairSimilar(pairing, followsAbove, gap);
    pairSimilar(pairing, runFrom(below - 1, -1, isFree), gap.reverse());
    first += gap.length;
  }
}

/** Pairs a line that was moved and corrected in one save. Out of place, only a typo fix counts. */
export function pairMovedTypos(pairing: Pairing): void {
  const [olds, news] = [pairing.freeOld(), pairing.freeNew()];
  if (olds.length * news.length > MAX_COMPARISONS) return;
  for (const next of news) {
    const { text } = pairing.after[next]!;
    if (text.length < MIN_MOVED_LENGTH) continue;
    for (const old of olds) if (isTypoFix(pairing.before[old]!.text, text)) pairing.join(old, next);
  }
}

function pairSimilar(pairing: Pairing, olds: number[], news: number[]): void {
  const everyCombination = olds.length * news.length <= MAX_COMPARISONS;
  const candidates = news.flatMap((next, offset) => {
    if (!pairing.isFreeNew(next)) return [];
    return (everyCombination ? olds : olds.slice(offset, offset + 1)).map((old) => ({
      old,
      next,
      score: similarity(pairing.before[old]!.text, pairing.after[next]!.text),
    }));
  });
  for (const { old, next, score } of candidates.sort((a, b) => b.score - a.score)) {
    if (score >= EDITED) pairing.join(old, next);
  }
}

function runFrom(start: number, step: number, continues: (index: number) => boolean): number[] {
  const run: number[] = [];
  for (let index = start; continues(index); index += step) run.push(index);
  return run;
}
