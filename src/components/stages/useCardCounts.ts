import { useMemo } from 'react';
import { placeOf } from '../../domain/board/placement';
import { useTasksStore } from '../../store/tasksStore';

/** How many cards each stage holds, counting those that the board hides. */
export function useCardCounts(): (stageId: string) => number {
  const state = useTasksStore();
  return useMemo(() => {
    const counts = new Map<string, number>();
    for (const task of state.tasks.values()) {
      const { stageId } = placeOf(task, state.stages);
      counts.set(stageId, (counts.get(stageId) ?? 0) + 1);
    }
    return (stageId) => counts.get(stageId) ?? 0;
  }, [state]);
}
