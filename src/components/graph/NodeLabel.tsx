import { Platform, StyleSheet, Text, View } from 'react-native';
import type { GraphNode } from '../../domain/graph/noteGraph';
import type { Label } from '../../domain/graph/scene';
import { openNote } from '../../navigation/navigationRef';
import { radius, space } from '../../theme/metrics';
import { useColours } from '../../theme/useColours';

const NAMED_NEIGHBOURS = 5;

function describe({ title, neighbours }: GraphNode, nodes: readonly GraphNode[]): string {
  const names = neighbours.slice(0, NAMED_NEIGHBOURS).map((position) => nodes[position]?.title);
  const more = neighbours.length - names.length;
  if (names.length === 0) return title;
  return `${title}, linked with ${names.join(', ')}${more > 0 ? ` and ${more} more` : ''}`;
}

/** Answers only keyboards and screen readers: a tap may be meant for another dot under the name. */
const withoutPointer = (open: () => void) =>
  Platform.OS === 'web'
    ? { onClick: ({ detail }: MouseEvent) => detail === 0 && open() }
    : {
        accessible: true,
        accessibilityActions: [{ name: 'activate' }],
        onAccessibilityAction: open,
      };

export function NodeLabel({ label, nodes }: { label: Label; nodes: readonly GraphNode[] }) {
  const { onSurface, background } = useColours();
  const { node, x, y, width, height } = label;
  return (
    <View
      role="button"
      aria-label={describe(node, nodes)}
      {...withoutPointer(() => openNote(node.id))}
      style={[styles.label, { left: x, top: y, width, minHeight: height }]}
    >
      <Text
        numberOfLines={1}
        style={[styles.title, { color: onSurface, backgroundColor: background }]}
      >
        {node.title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    alignItems: 'center',
    paddingTop: space.xl,
    borderRadius: radius.sm,
    cursor: 'pointer',
  },
  title: {
    maxWidth: '100%',
    paddingHorizontal: 2,
    borderRadius: 4,
    fontSize: 13,
    fontWeight: '500',
  },
});
