import { StyleSheet, Text } from 'react-native';
import type { BoardCard } from '../../../domain/board/boardCard';
import { cardName } from '../../../domain/board/boardWords';
import { openNote } from '../../../navigation/navigationRef';
import { space } from '../../../theme/metrics';
import { useColours } from '../../../theme/useColours';
import { DueChip } from '../../tasks/DueChip';
import { TaskText } from '../../tasks/TaskText';
import { CardFacts, SourceLink } from './cardParts';

interface Props {
  card: BoardCard;
  tabIndex: 0 | -1;
}

/** What a card says: its text, whose sub-task it is, its date, its sub-tasks and its note. */
export function CardFace({ card, tabIndex }: Props) {
  const { task, parentText, subTasks, subTasksDone } = card;
  const muted = { color: useColours().onSurfaceVariant };
  return (
    <>
      <TaskText
        text={task.text}
        done={task.done}
        numberOfLines={4}
        followLinks
        linkTabIndex={tabIndex}
        style={styles.beside}
      />
      {parentText !== null && (
        <Text numberOfLines={1} style={[styles.small, muted]}>
          {`Part of ${cardName(parentText)}`}
        </Text>
      )}
      <CardFacts>
        {task.dueDate && <DueChip dueDate={task.dueDate} done={task.done} />}
        {subTasks > 0 && (
          <Text
            style={[styles.small, styles.progress, muted]}
          >{`${subTasksDone}/${subTasks}`}</Text>
        )}
        <SourceLink
          title={card.noteTitle}
          label={`Open note ${card.noteTitle}`}
          onPress={() => openNote(task.noteId, { line: task.lineIndex })}
          tabIndex={tabIndex}
        />
      </CardFacts>
    </>
  );
}

const styles = StyleSheet.create({
  // Clear of the menu button.
  beside: { marginRight: space.xl },
  small: { fontSize: 12, lineHeight: 20 },
  progress: { fontWeight: '700', fontVariant: ['tabular-nums'] },
});
