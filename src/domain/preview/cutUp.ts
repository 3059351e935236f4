import { isPairStart } from '../editor/textEdit';

/** A longer block is cut into several rows, so that only what is on screen is laid out. */
export const LONGEST_BLOCK = 12_000;
const CUT_LENGTH = 3000;

/** Cuts at line ends where it can, and otherwise between words. */
export function cutUp(source: string): string[] {
  if (source.length <= LONGEST_BLOCK) return [source];
  const parts: string[] = [];
  let start = 0;
  while (source.length - start > CUT_LENGTH) {
    const end = start + CUT_LENGTH + Number(isPairStart(source, start + CUT_LENGTH - 1));
    const part = source.slice(start, end);
    const gap = part.includes('\n') ? part.lastIndexOf('\n') : part.lastIndexOf(' ');
    parts.push(gap < 0 ? part : part.slice(0, gap));
    start = gap < 0 ? end : start + gap + 1;
  }
  return [...parts, source.slice(start)];
}
