import { StyleSheet, Text, View } from 'react-native';
import Markdown from 'react-native-markdown-display';
import { blockParser, inlineParser } from '../../domain/preview/markdown';
import type { PreviewRow } from '../../domain/preview/previewRows';
import { plainText } from '../../domain/tasks/inlineMarkdown';
import type { TaskLine } from '../../domain/tasks/task';
import { CONTENT_WIDTH, space, TOUCH_TARGET } from '../../theme/metrics';
import { useColours } from '../../theme/useColours';
import { DueChip } from '../tasks/DueChip';
import { TickBox } from '../TickBox';
import { markdownRules } from './markdownRules';
import type { MarkdownStyles } from './markdownStyles';

const STEP = 32;
/** Deeper levels line up with this one, so that there is still room for text on a phone. */
const MAX_DEPTH = 5;
const MAX_QUOTES = 3;
const LABEL_LENGTH = 200;

interface Props {
  row: PreviewRow;
  sheet: MarkdownStyles;
  onTick: (task: TaskLine, done: boolean) => void;
}

export function PreviewLine({ row, sheet, onTick }: Props) {
  const colours = useColours();
  const { kind, source, marker, task } = row;
  const padding = task ? (TOUCH_TARGET - sheet.textgroup.lineHeight) / 2 : marker ? 2 : 6;
  return (
    <View style={styles.row}>
      {Array.from({ length: Math.min(row.quotes, MAX_QUOTES) }, (_, level) => (
        <View key={level} style={[styles.quote, { backgroundColor: colours.outlineVariant }]} />
      ))}
      <View style={{ width: Math.min(row.depth, MAX_DEPTH) * STEP }} />
      {task ? (
        <TickBox
          checked={task.done}
          label={plainText(task.text.slice(0, LABEL_LENGTH))}
          onChange={(done) => onTick(task, done)}
          style={styles.box}
        />
      ) : (
        marker && (
          <Text style={[sheet.textgroup, styles.marker]}>{/\d/.test(marker) ? marker : '•'}</Text>
        )
      )}
      <View style={[styles.content, { paddingVertical: padding }]}>
        {kind === 'code' ? (
          <Text style={sheet.fence}>{source}</Text>
        ) : (
          <Markdown
            markdownit={kind === 'block' ? blockParser : inlineParser}
            rules={markdownRules}
            style={sheet}
            mergeStyle={false}
          >
            {source}
          </Markdown>
        )}
      </View>
      {task?.dueDate && (
        <View style={styles.due}>
          <DueChip dueDate={task.dueDate} done={task.done} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    paddingHorizontal: space.lg,
  },
  quote: { width: 3, marginRight: space.md },
  box: { marginLeft: STEP - TOUCH_TARGET },
  marker: { minWidth: STEP, paddingTop: 2, paddingLeft: 6, paddingRight: space.xs },
  content: { flex: 1 },
  due: { maxWidth: '35%', paddingTop: space.md, paddingLeft: space.sm },
});
