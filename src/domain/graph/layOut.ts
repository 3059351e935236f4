import { forceLink, forceManyBody, forceSimulation, forceX, forceY } from 'd3-force';
import type { GraphEdge, GraphNode, NoteGraph } from './noteGraph';

const TICKS = 150;
const LINK_LENGTH = 70;
const REPULSION = 260;
const PULL_TO_CENTRE = 0.06;
const MAX_LEAN = 1.5;
/** d3 starts its nodes on a spiral that is tighter than these forces settle to. */
const SPREAD = 5;
/** How many nodes repel each other in one step. */
const GROUP_SIZE = 300;

/**
 * Moves the nodes to their places in short steps, so the caller can stop between any two. Every
 * node has a position after the first. Repulsion is the costly force, so a large graph applies it
 * within random groups, a step each, which are drawn afresh for every tick. `shape` is the
 * width of the view over its height, which the graph leans towards.
 */
export function* layOut({ nodes, edges }: NoteGraph, shape = 1): Generator<void, void> {
  const lean = Math.max(1 / MAX_LEAN, Math.min(MAX_LEAN, shape || 1));
  const isNew = nodes.map((node) => Number.isNaN(node.x));
  const simulation = forceSimulation(nodes)
    .stop()
    .alphaDecay(1 - 0.001 ** (1 / TICKS));
  nodes.forEach((node, position) => {
    if (!isNew[position]) return;
    node.x *= SPREAD;
    node.y *= SPREAD;
  });
  // A graph that was laid out before only needs settling.
  if (isNew.filter(Boolean).length < nodes.length / 2) simulation.alpha(0.1);
  yield;

  simulation
    .force('link', forceLink<GraphNode, GraphEdge>(edges).distance(LINK_LENGTH))
    .force('x', forceX().strength(PULL_TO_CENTRE / lean))
    .force('y', forceY().strength(PULL_TO_CENTRE * lean));
  const random = simulation.randomSource();
  const groupCount = Math.ceil(nodes.length / GROUP_SIZE);
  const repel = forceManyBody()
    .strength(-REPULSION * groupCount)
    .distanceMin(10 * groupCount);

  while (simulation.alpha() > simulation.alphaMin()) {
    const groups = Array.from({ length: groupCount }, (): GraphNode[] => []);
    for (const node of nodes) groups[Math.floor(random() * groupCount)]!.push(node);
    for (const group of groups) {
      // d3 looks a node's strength up by its index, which must be its place in the group.
      group.forEach((node, index) => Object.assign(node, { index }));
      repel.initialize?.(group, random);
      repel(simulation.alpha());
      yield;
    }
    simulation.tick();
    yield;
  }
}
