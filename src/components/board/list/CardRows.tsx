import { useLayoutEffect, type RefObject } from 'react';
import { View } from 'react-native';
import type { Column } from '../../../domain/board/columns';
import { gapTop, shiftOf, topOf } from '../../../domain/board/rowLayout';
import { useToday } from '../../../hooks/useToday';
import { useBoardSelection } from '../../../store/boardSelectionStore';
import { useTasksStore } from '../../../store/tasksStore';
import { CardView } from '../card/CardView';
import { DropGap } from '../drag/DropGap';
import { zones } from '../drag/dropZones';
import { Sliding } from '../drag/Sliding';
import { useOpening } from '../drag/useOpening';
import { usePanels } from '../panels';
import { useReveal } from '../reveal';
import { EmptyColumn } from './EmptyColumn';
import { columnScroller } from './scrollers';
import { END_SPACE, useCardWindow } from './useCardWindow';
import { useScrollToCard } from './useScrollToCard';

/** A column's cards. Only those in or near the view are drawn. */
export function CardRows({ column, view }: { column: Column; view: RefObject<View | null> }) {
  const { stage, cards } = column;
  const scroller = columnScroller(stage.id);
  const opening = useOpening(stage.id);
  const { offsets, start, end, measure } = useCardWindow(cards, scroller, opening);
  const settle = useScrollToCard(cards, offsets, scroller);
  const { selected, selecting, cursor } = useBoardSelection();
  const focusOn = useReveal((state) => state.focusOn);
  const detailId = usePanels((state) => state.detailId);
  const stages = useTasksStore((state) => state.stages);
  const today = useToday();

  useLayoutEffect(() => {
    zones.lists.set(stage.id, { stage, view, cards, offsets });
    return () => void zones.lists.delete(stage.id);
  }, [stage, view, cards, offsets]);

  const from = opening?.from ?? null;
  // A lifted card's row stays mounted however far it scrolls, because the touch belongs to it.
  const rows = Array.from({ length: end - start }, (_, at) => start + at);
  // Not simply the first row, or two cards would be drawn again at every step of a scroll.
  const tabStop =
    rows.find((index) => cards[index]?.task.id === cursor) ??
    rows.find((index) => index % 10 === 0) ??
    start;
  if (from !== null && from < start) rows.unshift(from);
  if (from !== null && from >= end) rows.push(from);

  const drawRow = (index: number) => {
    const card = cards[index]!;
    const { id } = card.task;
    return (
      <Sliding
        key={id}
        index={index}
        count={cards.length}
        shift={opening && shiftOf(index, opening)}
        opacity={index === from ? 0 : opening?.ids.has(id) ? 0.4 : 1}
        aside={index < start || index >= end}
        onHeight={(height) => {
          measure(id, index, height);
          settle();
        }}
      >
        <CardView
          card={card}
          stages={stages}
          today={today}
          tabStop={index === tabStop}
          takesFocus={id === focusOn}
          selecting={selecting}
          selected={selected.has(id)}
          open={id === detailId}
        />
      </Sliding>
    );
  };

  const spacers = {
    paddingTop: topOf(offsets, start),
    paddingBottom: topOf(offsets, Infinity) - topOf(offsets, end) + END_SPACE,
  };
  return (
    <>
      {opening && opening.gap !== null && (
        <DropGap top={gapTop(offsets, opening)} height={opening.height} />
      )}
      {cards.length > 0 ? (
        <View role="list" aria-label={stage.name} style={spacers}>
          {rows.map(drawRow)}
        </View>
      ) : (
        <EmptyColumn column={column} quiet={opening !== null} />
      )}
    </>
  );
}
