import type { Point } from '../geometry';

export type Stroke = readonly Point[];

export interface Drawing {
  viewBox: string;
  width: number;
  height: number;
  /** SVG path data, one a stroke. */
  paths: string[];
}

export const STROKE_WIDTH = 3;
const MARGIN = 16;
/** Keeps a single dot from being shown as a huge one. */
const SMALLEST_SIDE = 160;

const round = (value: number) => Math.round(value * 10) / 10;
const pair = (x: number, y: number) => `${round(x)} ${round(y)}`;

/** Curves through the midpoints between samples. A lone point gives a dot, by its round cap. */
export function pathOf(stroke: Stroke): string {
  const [first, last] = [stroke[0]!, stroke.at(-1)!];
  const curves = stroke.slice(1, -1).map(({ x, y }, index) => {
    const next = stroke[index + 2]!;
    return `Q${pair(x, y)} ${pair((x + next.x) / 2, (y + next.y) / 2)}`;
  });
  // Not every renderer paints a line of no length.
  return `M${pair(first.x, first.y)}${curves.join('')}L${pair(last.x + 0.1, last.y)}`;
}

function span(values: number[]): [start: number, length: number] {
  const low = values.reduce((a, b) => Math.min(a, b));
  const high = values.reduce((a, b) => Math.max(a, b));
  const length = Math.max(SMALLEST_SIDE, Math.ceil(high - low) + 2 * MARGIN);
  return [Math.round((low + high - length) / 2), length];
}

/** An SVG file that any program can show, cropped to the strokes. */
export function writeDrawing(strokes: readonly Stroke[]): string {
  const points = strokes.flat();
  const [x, width] = span(points.map((point) => point.x));
  const [y, height] = span(points.map((point) => point.y));
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${x} ${y} ${width} ${height}" style="background:#fff" fill="none" stroke="#000" stroke-width="${STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round">`,
    ...strokes.map((stroke) => `<path d="${pathOf(stroke)}"/>`),
    '</svg>\n',
  ].join('\n');
}

const NUMBER = String.raw`-?\d{1,6}(?:\.\d{1,6})?`;
const PAIR = `${NUMBER} ${NUMBER}`;
const VIEW_BOX = new RegExp(String.raw`\sviewBox="(${PAIR} ([1-9]\d{0,5}) ([1-9]\d{0,5}))"`);
const SEGMENT = new RegExp(`^(?:[ML]${PAIR}|Q${PAIR} ${PAIR})$`);

/**
 * The strokes of a file from the folder, or null if it is not as `writeDrawing` makes them. Only
 * numbers come out, so whatever else the file holds can neither run nor load anything.
 */
export function readDrawing(svg: string): Drawing | null {
  const [, viewBox, width, height] = VIEW_BOX.exec(svg) ?? [];
  const paths = Array.from(svg.matchAll(/\sd="([^"]*)"/g), ([, path]) => path!);
  const isStroke = (path: string) =>
    path.startsWith('M') && path.split(/(?=[MLQ])/).every((segment) => SEGMENT.test(segment));
  const isWhole = svg.includes('</svg>') && paths.length > 0 && paths.every(isStroke);
  return viewBox && isWhole
    ? { viewBox, width: Number(width), height: Number(height), paths }
    : null;
}
