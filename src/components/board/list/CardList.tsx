import { useRef } from 'react';
import { ScrollView, StyleSheet, type View, type ViewStyle } from 'react-native';
import type { Column } from '../../../domain/board/columns';
import { DragSource } from '../drag/DragSource';
import { CardRows } from './CardRows';
import { columnScroller } from './scrollers';

/** A column's scrolling list. A scroll or a drag draws only the rows inside it again. */
export function CardList({ column }: { column: Column }) {
  const stageId = column.stage.id;
  const view = useRef<View>(null);
  return (
    <DragSource ref={view} stageId={stageId}>
      <ScrollView
        {...columnScroller(stageId).props}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
      >
        <CardRows column={column} view={view} />
      </ScrollView>
    </DragSource>
  );
}

const styles = StyleSheet.create({
  scroll: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    // A row that comes or goes then lays out and paints this list, not the page around it.
    contain: 'strict',
    // The browser would otherwise scroll to follow a card that moves.
    overflowAnchor: 'none',
    scrollbarWidth: 'thin',
  } as ViewStyle,
});
