import { spotAt } from '../../../domain/board/landing';
import { heightAt, rowAt, topOf } from '../../../domain/board/rowLayout';
import type { Point } from '../../../domain/geometry';
import { announce } from '../../../platform/announce';
import { haptics } from '../../../platform/haptics';
import { holdColumns } from '../../../store/boardStore';
import { idsActingWith } from '../../../store/boardSelectionStore';
import { moveTo, moveToStage } from '../cardCommands';
import { frameOf } from '../frame';
import { columnScroller } from '../list/scrollers';
import { useDragState } from './dragState';
import { zones } from './dropZones';
import { EdgeScroll } from './EdgeScroll';
import { findTarget } from './findTarget';

/** How long a finger rests on a card to pick it up, and how far a mouse pulls it. */
export const HOLD_MS = 250;
export const PULL_DISTANCE = 4;

/** After a stall, scrolling goes on from where it was instead of leaping. */
const LONGEST_FRAME_MS = 50;

interface Drag {
  origin: Point;
  pointer: Point;
  scroll: EdgeScroll;
  frame: number;
  releaseColumns: () => void;
}

let drag: Drag | null = null;

/** Picks up the card at `point`, which is relative to a column's list. False if none is there. */
export function liftCard(stageId: string, point: Point): boolean {
  const list = zones.lists.get(stageId);
  const [frame, board] = [frameOf(list?.view.current), frameOf(zones.areas.get('board'))];
  if (drag || !list || !frame || !board) return false;
  const scrolled = columnScroller(stageId).position;
  const index = rowAt(list.offsets, point.y + scrolled);
  const card = list.cards[index];
  if (!card) return false;

  const origin = { x: frame.x + point.x, y: frame.y + point.y };
  const row = {
    x: frame.x - board.x,
    y: frame.y - board.y + topOf(list.offsets, index) - scrolled,
    width: frame.width,
    height: heightAt(list.offsets, index),
  };
  const lifted = { card, index, ids: idsActingWith(card.task.id), frame: row };
  const scroll = new EdgeScroll(origin);
  drag = { origin, pointer: origin, scroll, frame: 0, releaseColumns: holdColumns() };
  useDragState.setState({ lifted, target: { stage: list.stage, gap: index } });
  haptics.lift();
  runFrames(drag);
  return true;
}

/** With `holdGap`, only a change of stage counts, so that rushing cards do not shuffle as well. */
function aim({ pointer }: Drag, holdGap = false): void {
  const { lifted, target } = useDragState.getState();
  const next = lifted && findTarget(pointer, lifted, target);
  const sameStage = next?.stage.id === target?.stage.id;
  if (sameStage && (holdGap || next?.gap === target?.gap)) return;
  if (next && !sameStage) haptics.select();
  useDragState.setState({ target: next });
}

function runFrames(running: Drag, previous?: number): void {
  running.frame = requestAnimationFrame((now) => {
    aim(running, running.scroll.rushing);
    const elapsed = Math.min(LONGEST_FRAME_MS, now - (previous ?? now));
    running.scroll.step(running.pointer, useDragState.getState().target, elapsed);
    runFrames(running, now);
  });
}

/** The pointer is this far from where it picked the card up. */
export function dragBy(dx: number, dy: number): void {
  if (drag) drag.pointer = { x: drag.origin.x + dx, y: drag.origin.y + dy };
}

function finish({ frame, scroll, releaseColumns }: Drag): void {
  drag = null;
  cancelAnimationFrame(frame);
  scroll.stop();
  useDragState.setState({ lifted: null, target: null });
  releaseColumns();
}

/** False if no card was up. */
export function cancelDrag(): boolean {
  if (!drag) return false;
  finish(drag);
  announce('Move cancelled');
  return true;
}

export function dropCard(): void {
  if (!drag) return;
  aim(drag);
  const { lifted, target } = useDragState.getState();
  if (!lifted || !target) return void cancelDrag();

  const stageId = target.stage.id;
  const cards = zones.lists.get(stageId)?.cards;
  const lead = lifted.card.task.id;
  if (target.gap === null || !cards) moveToStage(lifted.ids, stageId, { lead, follow: 'no' });
  else moveTo(lifted.ids, { stageId, spot: spotAt(cards, target.gap, lifted.ids) }, { lead });
  haptics.tick();
  finish(drag);
}
