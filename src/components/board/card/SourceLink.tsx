import { Pressable, StyleSheet, Text } from 'react-native';
import type { Task } from '../../../domain/tasks/task';
import { openNote } from '../../../navigation/navigationRef';
import { useColours } from '../../../theme/useColours';

interface Props {
  task: Task;
  title: string;
  tabIndex: 0 | -1;
}

/** The note that a card comes from. It opens at the task's line. */
export function SourceLink({ task, title, tabIndex }: Props) {
  const color = useColours().primary;
  return (
    <Pressable
      role="link"
      aria-label={`Open note ${title}`}
      tabIndex={tabIndex}
      onPress={() => openNote(task.noteId, { line: task.lineIndex })}
      style={styles.target}
    >
      {({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => (
        <Text
          numberOfLines={1}
          style={[styles.title, (pressed || hovered) && styles.lit, { color }]}
        >
          {title}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // 44 points tall, reaching into the space under the card instead of making it taller.
  target: {
    minWidth: 44,
    maxWidth: '100%',
    paddingTop: 4,
    marginTop: -4,
    paddingBottom: 20,
    marginBottom: -20,
  },
  title: { fontSize: 12, lineHeight: 20, fontWeight: '500' },
  lit: { textDecorationLine: 'underline' },
});
