import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Point, Size } from '../../domain/geometry';
import type { NoteGraph } from '../../domain/graph/noteGraph';
import type { Scene } from '../../domain/graph/scene';
import { useScreenActive } from '../../hooks/useScreenActive';
import { openNote } from '../../navigation/navigationRef';
import { useColours } from '../../theme/useColours';
import { GraphController, OVERSCAN } from './GraphController';
import { GraphControls } from './GraphControls';
import { GraphSurface } from './GraphSurface';
import { NodeLabel } from './NodeLabel';

export function GraphView({ graph }: { graph: NoteGraph }) {
  const colours = useColours();
  const active = useScreenActive();
  const [view, setView] = useState<Size>();
  const [drawn, setDrawn] = useState<{ scene: Scene; settled: boolean }>();
  const [controller] = useState(
    () => new GraphController((scene, settled) => setDrawn({ scene, settled })),
  );
  const scene = drawn?.scene;

  useEffect(() => {
    if (view && active) controller.show(graph, view);
    return () => controller.stop();
  }, [controller, graph, view, active]);
  useLayoutEffect(() => scene && controller.align(scene.camera), [controller, scene]);

  const onTap = useCallback(
    (at: Point) => {
      const node = controller.nodeAt(at);
      if (node) openNote(node.id);
    },
    [controller],
  );

  const width = (view?.width ?? 0) + 2 * OVERSCAN;
  const height = (view?.height ?? 0) + 2 * OVERSCAN;
  const { x, y, scale } = controller.transform;
  return (
    <>
      <View
        testID="graph-view"
        aria-busy={!drawn?.settled}
        style={styles.fill}
        onLayout={({ nativeEvent }) => setView(nativeEvent.layout)}
      >
        <GraphSurface controller={controller} onTap={onTap}>
          {scene && (
            <Animated.View
              style={[
                styles.drawing,
                ownLayer,
                { width, height, transform: [{ translateX: x }, { translateY: y }, { scale }] },
              ]}
            >
              <Svg
                aria-hidden
                width={width}
                height={height}
                viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
              >
                <Path
                  testID="graph-edges"
                  d={scene.edges}
                  stroke={colours.outline}
                  strokeOpacity={scene.dotSize < 6 ? 0.25 : 0.7}
                />
                <Path
                  d={scene.dots}
                  stroke={colours.primary}
                  strokeWidth={scene.dotSize}
                  strokeLinecap="round"
                />
              </Svg>
              <View style={styles.middle}>
                {scene.labels.map((label) => (
                  <NodeLabel key={label.node.id} label={label} nodes={graph.nodes} />
                ))}
              </View>
            </Animated.View>
          )}
        </GraphSurface>
      </View>
      <GraphControls controller={controller} />
    </>
  );
}

// Lets a browser move the drawing without painting it again.
const ownLayer = Platform.OS === 'web' && ({ willChange: 'transform' } as ViewStyle);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  middle: { position: 'absolute', left: '50%', top: '50%' },
  drawing: { position: 'absolute', left: -OVERSCAN, top: -OVERSCAN },
});
