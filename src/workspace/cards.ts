import type { Card } from '../domain/board/cardSchema';
import { rankBetween, type Rank } from '../domain/board/rank';
import { stagesFrom, type Stages } from '../domain/board/stages';
import { DAY_MS } from '../domain/dates/day';
import { Refusal } from '../domain/refusal';
import type { Task } from '../domain/tasks/task';
import type { Transaction } from './transaction';
import type { Workspace } from './workspace';

/** How long a task that left its note is remembered, for cut and paste, undo and restore. */
export const VANISHED_FOR_MS = DAY_MS;

export function stagesOf(ws: Workspace): Stages {
  return stagesFrom(ws.records.stage);
}

export function tasksById(ws: Workspace, taskIds: Iterable<string>): Task[] {
  return [...taskIds].flatMap((id) => ws.tasks.get(id) ?? []);
}

export function tasksOfNote(ws: Workspace, noteId: string): Task[] {
  return tasksById(ws, ws.taskIdsByNote.get(noteId) ?? []);
}

export function requireTask(ws: Workspace, taskId: string): Task {
  const task = ws.tasks.get(taskId);
  if (!task) throw new Refusal('That task is no longer in its note, so nothing was changed.');
  return task;
}

export function widenRankRange({ rankRange }: Workspace, card: Card): void {
  for (const { rank } of card.lastOpen ? [card, card.lastOpen] : [card]) {
    if (rankRange.lowest === null || rank < rankRange.lowest) rankRange.lowest = rank;
    if (rankRange.highest === null || rank > rankRange.highest) rankRange.highest = rank;
  }
}

export function topRank(ws: Workspace): Rank {
  return rankBetween(null, ws.rankRange.lowest);
}

export function bottomRank(ws: Workspace): Rank {
  return rankBetween(ws.rankRange.highest, null);
}

export function putTask({ ws, journal }: Transaction, task: Task): void {
  widenRankRange(ws, task.card);
  journal.set(ws.tasks, task.id, task);
}

/** Those of the tasks whose lines are still there. Refuses if none is. */
export function requireTasks(ws: Workspace, taskIds: readonly string[]): Task[] {
  const tasks = tasksById(ws, new Set(taskIds));
  return tasks.length > 0 ? tasks : [requireTask(ws, taskIds[0] ?? '')];
}
