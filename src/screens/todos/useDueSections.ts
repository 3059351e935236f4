import { useMemo, useState } from 'react';
import { DUE_GROUPS, groupByDue, type DueGroup } from '../../domain/tasks/dueGroups';
import type { Task } from '../../domain/tasks/task';
import { useToday } from '../../hooks/useToday';
import { useWhileActive } from '../../hooks/useWhileActive';
import { useTasksStore } from '../../store/tasksStore';
import { allTasks } from '../../store/todosStore';

export interface Section {
  group: DueGroup;
  count: number;
  open: boolean;
}

const latestFirst = (a: Task, b: Task) => (b.card.completedAt ?? 0) - (a.card.completedAt ?? 0);

/** The list's rows: each section's heading, followed by its tasks while it is open. */
export function useDueSections() {
  const today = useToday();
  const all = useWhileActive(useTasksStore, allTasks);
  const [closed, setClosed] = useState<Partial<Record<DueGroup, boolean>>>({ Done: true });
  const groups = useMemo(() => groupByDue(all, today), [all, today]);

  const rows = useMemo(() => {
    const sections = DUE_GROUPS.map((group) => {
      const tasks = groups[group];
      const heading: Section = { group, count: tasks.length, open: !closed[group] };
      if (!heading.open) return [heading];
      return [heading, ...(group === 'Done' ? [...tasks].sort(latestFirst) : tasks)];
    });
    return ([] as (Section | Task)[]).concat(...sections);
  }, [groups, closed]);

  return {
    rows,
    empty: DUE_GROUPS.every((group) => groups[group].length === 0),
    toggle: (group: DueGroup) => setClosed((was) => ({ ...was, [group]: !was[group] })),
  };
}
