import { useMemo, useState } from 'react';
import { DUE_GROUPS, groupByDue, type DueGroup } from '../../domain/tasks/dueGroups';
import type { Task } from '../../domain/tasks/task';
import { useScreenActive } from '../../hooks/useScreenActive';
import { useToday } from '../../hooks/useToday';
import { useTasksStore } from '../../store/tasksStore';
import { tasksInReadingOrder } from '../../store/todosStore';

export interface Section {
  group: DueGroup;
  count: number;
  open: boolean;
}

const latestFirst = (a: Task, b: Task) => (b.card.completedAt ?? 0) - (a.card.completedAt ?? 0);

/** Stands still while the list is covered, so that saving a note costs nothing here. */
function useVisibleRevision(): number {
  const active = useScreenActive();
  const live = useTasksStore((state) => (active ? state.revision : null));
  const [shown, setShown] = useState(live ?? -1);
  if (live !== null && live !== shown) setShown(live);
  return shown;
}

/** The list's rows: each section's heading, followed by its tasks while it is open. */
export function useDueSections() {
  const today = useToday();
  const revision = useVisibleRevision();
  const [closed, setClosed] = useState<Partial<Record<DueGroup, boolean>>>({ Done: true });
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the tasks change in place
  const groups = useMemo(() => groupByDue(tasksInReadingOrder(), today), [revision, today]);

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
