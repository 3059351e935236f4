import { StyleSheet, Text } from 'react-native';
import type { GraphNode } from '../../domain/graph/noteGraph';
import { LABEL_SIZE } from '../../domain/graph/scene';
import { openNote } from '../../navigation/navigationRef';
import { radius } from '../../theme/metrics';
import { useColours } from '../../theme/useColours';
import { Touchable } from '../Touchable';

const NAMED_NEIGHBOURS = 5;
/** How far the button starts above its node's middle, so that it holds the dot too. */
const RISE = 14;

interface Props {
  node: GraphNode;
  nodes: readonly GraphNode[];
  x: number;
  y: number;
}

/** A node's name, and its button for keyboards and screen readers, which also hear its edges. */
export function NodeLabel({ node, nodes, x, y }: Props) {
  const colours = useColours();
  const names = node.neighbours
    .slice(0, NAMED_NEIGHBOURS)
    .map((position) => nodes[position]?.title);
  const more = node.neighbours.length - names.length;
  const links =
    names.length > 0
      ? `, linked with ${names.join(', ')}${more > 0 ? ` and ${more} more` : ''}`
      : '';
  return (
    <Touchable
      aria-label={node.title + links}
      onPress={() => openNote(node.id)}
      style={[styles.label, { left: x - LABEL_SIZE.width / 2, top: y - RISE }]}
    >
      <Text
        numberOfLines={1}
        style={[styles.title, { color: colours.onSurface, backgroundColor: colours.background }]}
      >
        {node.title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    width: LABEL_SIZE.width,
    minHeight: LABEL_SIZE.height,
    alignItems: 'center',
    paddingTop: RISE + 10,
    borderRadius: radius.sm,
  },
  title: {
    maxWidth: '100%',
    paddingHorizontal: 4,
    borderRadius: 4,
    fontSize: 13,
    fontWeight: '500',
  },
});
