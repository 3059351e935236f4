import {
  useCallback,
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { isFiltering } from '../../domain/board/boardFilter';
import type { Column } from '../../domain/board/columns';
import { LANE_GAP, LANE_MARGIN, laneLayoutOf } from '../../domain/board/laneLayout';
import { heightAt, rowsBetween, topOf } from '../../domain/board/rowLayout';
import { useBoardStore } from '../../store/boardStore';
import { BoardColumn } from './column/BoardColumn';
import { zoneRef, zones } from './drag/dropZones';
import { frameOf } from './frame';
import { lanes } from './lanes';
import { laneScroller } from './list/scrollers';
import { usePanels } from './panels';
import { revealCard } from './reveal';

/** How many columns beyond each side of the view keep their cards drawn. */
const SPARE_COLUMNS = 2;

const rowRef = zoneRef(zones.areas, 'lanes');

/** The columns side by side. When `paged`, they snap one at a time with the next one peeking. */
export function ColumnRow({ paged }: { paged: boolean }) {
  const columns = useBoardStore((state) => state.columns);
  const filtering = useBoardStore((state) => isFiltering(state.filter));
  const live = useBoardStore((state) => state.live);
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState(0);
  const attach = useCallback((view: View | null) => {
    rowRef(view);
    // Before the first paint, which `onLayout` is too late for on the web.
    if (view) setMeasured(frameOf(view)?.width ?? 0);
  }, []);

  const viewport = measured || window.width;
  const collapsed = columns.map(({ stage }) => stage.collapsed);
  const { offsets, contentWidth } = laneLayoutOf(collapsed, viewport, paged, window.fontScale);
  useLayoutEffect(() => lanes.setLayout(offsets, paged, contentWidth));
  // The detail panel takes room from the columns, which must not push its card out of view.
  useEffect(() => {
    const { detailId } = usePanels.getState();
    if (detailId) revealCard(detailId);
  }, [viewport]);

  const inView = useSyncExternalStore(laneScroller.subscribe, () => {
    const { position } = laneScroller;
    return Object.values(rowsBetween(offsets, position, position + viewport)).join();
  });
  const [start = 0, end = 0] = inView.split(',').map(Number);

  // Columns out of view catch up after the paint, so that fifty stages answer as fast as five.
  const later = { columns: useDeferredValue(columns), filtering: useDeferredValue(filtering) };
  const painted = useDeferredValue(true, false);
  const spare = painted ? SPARE_COLUMNS : 0;
  const drawColumn = (column: Column, index: number) => {
    const earlier = later.columns[index];
    const waits = (index < start || index >= end) && earlier?.stage === column.stage;
    return (
      <BoardColumn
        key={column.stage.id}
        column={waits ? earlier : column}
        width={heightAt(offsets, index) - LANE_GAP}
        completes={index === columns.length - 1}
        near={index >= start - spare && index < end + spare}
        filtering={waits ? later.filtering : filtering}
      />
    );
  };

  return (
    <View
      ref={attach}
      testID="board-columns"
      aria-busy={!live}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setMeasured(layout.width)}
      style={styles.fill}
    >
      <ScrollView
        {...laneScroller.props}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={!paged}
        {...(paged && {
          snapToOffsets: columns.map((_, index) => topOf(offsets, index)),
          decelerationRate: 'fast',
          disableIntervalMomentum: true,
        })}
        style={paged && styles.snapping}
        contentContainerStyle={[styles.row, { width: contentWidth }]}
      >
        {columns.slice(0, painted ? undefined : end + SPARE_COLUMNS).map(drawColumn)}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  snapping: { scrollSnapType: 'x mandatory', scrollPaddingLeft: LANE_MARGIN } as ViewStyle,
  row: { gap: LANE_GAP, paddingHorizontal: LANE_MARGIN, paddingBottom: LANE_MARGIN },
});
