// Any indent or quote prefix, a list marker, then the box. The class is `\s` less the line breaks.
const UP_TO_BOX =
  /[ \t>\v\f\u00a0\u1680\u2000-\u200a\u202f\u205f\u3000\ufeff]*(?:[-*+]|\d{1,9}[.)])[ \t]+\[[ xX]\](?=[ \t])/y;

/** The offset of the character inside the box, for the line that starts at `start`, or -1. */
export function findBox(text: string, start: number): number {
  UP_TO_BOX.lastIndex = start;
  return UP_TO_BOX.test(text) ? UP_TO_BOX.lastIndex - 2 : -1;
}
