import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { toFieldText } from '../../domain/editor/fieldText';
import { previewRows } from '../../domain/preview/previewRows';
import type { TaskLine } from '../../domain/tasks/task';
import type { NoteFont } from '../../theme/fonts';
import { space } from '../../theme/metrics';
import { useColours } from '../../theme/useColours';
import { EmptyState } from '../EmptyState';
import { markdownStyles } from './markdownStyles';
import { PreviewLine } from './PreviewLine';

interface Props {
  body: string;
  font: NoteFont;
  onTick: (task: TaskLine, done: boolean) => void;
}

export function MarkdownPreview({ body, font, onTick }: Props) {
  const colours = useColours();
  const rows = useMemo(() => previewRows(toFieldText(body)), [body]);
  const sheets = useMemo(
    () => ({
      open: markdownStyles(font, colours, false),
      done: markdownStyles(font, colours, true),
    }),
    [font, colours],
  );
  return (
    <FlashList
      testID="note-preview"
      tabIndex={0}
      data={rows}
      getItemType={(row) => (row.task ? 'task' : row.kind)}
      renderItem={({ item }) => (
        <PreviewLine
          row={item}
          sheet={item.task?.done ? sheets.done : sheets.open}
          onTick={onTick}
        />
      )}
      ListEmptyComponent={
        <EmptyState message="Nothing to preview yet. Choose Edit and start writing." />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  page: { paddingTop: space.xs, paddingBottom: space.xxl },
});
