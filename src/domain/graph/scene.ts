import type { Point, Size } from '../geometry';
import { project, type Camera } from './camera';
import type { GraphNode, NoteGraph } from './noteGraph';

/** More lines than this are a grey wash, so the rest wait for a closer look. */
const MAX_EDGES = 2500;
const MAX_LABELS = 60;
const LABEL = { minWidth: 44, maxWidth: 140, letterWidth: 8, lineHeight: 20, top: 24, rise: 14 };
/** A name with no room is tried again, cut to this share of the widest. */
const CUT_SHORT = 0.55;
/** From the first CJK block up, characters are about twice as wide. */
const WIDE_LETTER = /[^\0-\u2e7f]/gu;
const ON_DOT = 10;
const NEAR_DOT = 22;

/** A box that holds a node's dot and, under it, its name. */
export interface Label extends Point, Size {
  node: GraphNode;
}

/** What to draw, in points from the middle of the view. */
export interface Scene {
  camera: Camera;
  /** SVG paths. Each dot is a stroke of no length, for a round cap to draw. */
  edges: string;
  dots: string;
  dotSize: number;
  labels: Label[];
}

/** The part of a graph that falls in an area. The best-linked notes are named where there is room. */
export function sceneOf(
  { nodes, edges }: NoteGraph,
  camera: Camera,
  area: Size,
  view: Size,
  fontScale = 1,
): Scene {
  const within = ({ x, y }: Point, { width, height }: Size) =>
    Math.abs(x) <= width / 2 && Math.abs(y) <= height / 2;
  const text = ({ x, y }: Point) => `${Math.round(x)} ${Math.round(y)}`;

  let edgePath = '';
  for (let index = 0, drawn = 0; index < edges.length && drawn < MAX_EDGES; index++) {
    const from = project(edges[index]!.source, camera);
    const to = project(edges[index]!.target, camera);
    if (!within(from, area) && !within(to, area)) continue;
    edgePath += `M${text(from)}L${text(to)}`;
    drawn++;
  }

  let dots = '';
  const inView: GraphNode[] = [];
  for (const node of nodes) {
    const point = project(node, camera);
    if (within(point, area)) dots += `M${text(point)}h.1`;
    if (within(point, view)) inView.push(node);
  }

  const labels: Label[] = [];
  for (const node of inView.sort((a, b) => b.neighbours.length - a.neighbours.length)) {
    const label = [1, CUT_SHORT]
      .map((share) => labelOf(node, camera, fontScale, share))
      .find((tried) => !labels.some((other) => overlap(tried, other)));
    if (label && labels.push(label) === MAX_LABELS) break;
  }
  const dotSize = Math.max(3, Math.min(14, 14 * camera.scale));
  return { camera, edges: edgePath, dots, dotSize, labels };
}

/** What a tap means: a dot that it is on, else a name, else a dot close by. */
export function nodeAt(nodes: readonly GraphNode[], { camera, labels }: Scene, at: Point) {
  let nearest = { node: nodes[0], distance: Infinity };
  for (const node of nodes) {
    const { x, y } = project(node, camera);
    const distance = Math.hypot(x - at.x, y - at.y);
    if (distance < nearest.distance) nearest = { node, distance };
  }
  const named = labels.find((label) => overlap(label, { ...at, width: 0, height: 0 }));
  if (named && nearest.distance > ON_DOT * Math.min(1, camera.scale * 2)) return named.node;
  return nearest.distance <= NEAR_DOT ? nearest.node : undefined;
}

function labelOf(node: GraphNode, camera: Camera, fontScale: number, share: number): Label {
  const { x, y } = project(node, camera);
  const wanted = (node.title.replace(WIDE_LETTER, '..').length + 2) * LABEL.letterWidth;
  const width = Math.max(LABEL.minWidth, Math.min(LABEL.maxWidth * share, wanted)) * fontScale;
  const height = LABEL.top + LABEL.lineHeight * fontScale;
  return { node, x: x - width / 2, y: y - LABEL.rise, width, height };
}

function overlap(a: Point & Size, b: Point & Size): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}
