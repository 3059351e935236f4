import { project, type Camera, type Point, type Size } from './camera';
import type { GraphNode, NoteGraph } from './noteGraph';

/** More lines than this are a grey wash, so the rest wait for a closer look. */
const MAX_EDGES = 2500;
const MAX_LABELS = 60;
export const LABEL_SIZE = { width: 112, height: 46 };

export interface Label extends Point {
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
  const candidates: Label[] = [];
  for (const node of nodes) {
    const point = project(node, camera);
    if (within(point, area)) dots += `M${text(point)}h.1`;
    if (within(point, view)) candidates.push({ x: point.x, y: point.y, node });
  }
  candidates.sort((a, b) => b.node.neighbours.length - a.node.neighbours.length);

  const labels: Label[] = [];
  for (const candidate of candidates) {
    const overlaps = ({ x, y }: Point) =>
      Math.abs(x - candidate.x) < LABEL_SIZE.width && Math.abs(y - candidate.y) < LABEL_SIZE.height;
    if (!labels.some(overlaps) && labels.push(candidate) === MAX_LABELS) break;
  }
  const dotSize = Math.max(3, Math.min(14, 14 * camera.scale));
  return { camera, edges: edgePath, dots, dotSize, labels };
}

/** The node nearest to a point of the view, if one is within `reach` points of it. */
export function nodeNear(nodes: readonly GraphNode[], camera: Camera, at: Point, reach: number) {
  let nearest: GraphNode | undefined;
  for (const node of nodes) {
    const { x, y } = project(node, camera);
    const distance = Math.hypot(x - at.x, y - at.y);
    if (distance <= reach) [nearest, reach] = [node, distance];
  }
  return nearest;
}
