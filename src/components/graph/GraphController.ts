import { Animated, PixelRatio } from 'react-native';
import type { Point, Size } from '../../domain/geometry';
import { cameraFitting, panned, project, zoomed, type Camera } from '../../domain/graph/camera';
import { layOut } from '../../domain/graph/layOut';
import type { GraphNode, NoteGraph } from '../../domain/graph/noteGraph';
import { nodeAt, sceneOf, type Scene } from '../../domain/graph/scene';

/** The drawing reaches this far past each edge of the view, so that a drag uncovers more of it. */
export const OVERSCAN = 200;
const SLICE_MS = 8;
/** Enough for a small graph to settle before it is first seen. */
const FIRST_SLICE_MS = 40;
const REST_MS = 120;

/**
 * Runs the layout and the camera outside React. A gesture only moves the finished drawing, and
 * holds the layout back; the drawing is made again when the gesture rests.
 */
export class GraphController {
  readonly transform = {
    x: new Animated.Value(0),
    y: new Animated.Value(0),
    scale: new Animated.Value(1),
  };
  private graph: NoteGraph = { nodes: [], edges: [] };
  private view: Size = { width: 0, height: 0 };
  private camera: Camera = { x: 0, y: 0, scale: 1 };
  private drawnWith = this.camera;
  private followsLayout = true;
  private steps: Iterator<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private drawnAt = 0;

  constructor(private readonly onScene: (scene: Scene, settled: boolean) => void) {}

  show(graph: NoteGraph, view: Size): void {
    this.view = view;
    if (graph !== this.graph) {
      const known = new Map(this.graph.nodes.map(({ id, x, y }) => [id, { x, y }]));
      for (const node of graph.nodes) Object.assign(node, known.get(node.id));
      this.graph = graph;
      this.steps = layOut(graph, view.width / view.height);
    }
    this.drawnAt = 0;
    this.work(FIRST_SLICE_MS);
  }

  stop(): void {
    clearTimeout(this.timer);
  }

  pan(by: Point): void {
    this.moveTo(panned(this.camera, by));
  }

  /** `at` is measured from the view's top left, and is its middle by default. */
  zoom(factor: number, at?: Point): void {
    this.moveTo(zoomed(this.camera, factor, at && this.fromMiddle(at)));
  }

  fit(): void {
    this.moveTo(cameraFitting(this.graph.nodes, this.view));
    this.followsLayout = true;
  }

  nodeAt(at: Point): GraphNode | undefined {
    return nodeAt(this.graph.nodes, this.scene(), this.fromMiddle(at));
  }

  /** Call it once a scene is on screen. */
  align(drawnWith: Camera): void {
    this.drawnWith = drawnWith;
    const { x, y } = project(drawnWith, this.camera);
    this.transform.x.setValue(x);
    this.transform.y.setValue(y);
    this.transform.scale.setValue(this.camera.scale / drawnWith.scale);
  }

  private fromMiddle({ x, y }: Point): Point {
    return { x: x - this.view.width / 2, y: y - this.view.height / 2 };
  }

  private moveTo(camera: Camera): void {
    this.camera = camera;
    this.followsLayout = false;
    this.align(this.drawnWith);
    this.drawnAt = 0;
    this.workAfter(REST_MS);
  }

  private workAfter(delay: number): void {
    this.stop();
    this.timer = setTimeout(() => this.work(SLICE_MS), delay);
  }

  private work(duration: number): void {
    const until = Date.now() + duration;
    do if (this.steps?.next().done) this.steps = null;
    while (this.steps && Date.now() < until);
    // A large graph is slower to draw, so it shows its progress less often.
    if (!this.steps || Date.now() - this.drawnAt > 30 + this.graph.nodes.length / 10) this.draw();
    if (this.steps) this.workAfter(0);
    else this.stop();
  }

  private draw(): void {
    if (this.followsLayout) this.camera = cameraFitting(this.graph.nodes, this.view);
    this.onScene(this.scene(), this.steps === null);
    this.drawnAt = Date.now();
  }

  private scene(): Scene {
    const { graph, camera, view } = this;
    const area = { width: view.width + 2 * OVERSCAN, height: view.height + 2 * OVERSCAN };
    return sceneOf(graph, camera, area, view, PixelRatio.getFontScale());
  }
}
