import { useCallback, useState } from 'react';
import type { Day } from '../../domain/dates/day';
import { openTasksDueBy } from '../../domain/tasks/openTasksDueBy';
import type { Task } from '../../domain/tasks/task';
import { useWhileActive } from '../../hooks/useWhileActive';
import { useTasksStore } from '../../store/tasksStore';
import { Button } from '../Button';
import { Hint } from '../Hint';
import { Section } from '../Section';
import { TaskRow } from '../tasks/TaskRow';

/** A long backlog would otherwise slow the opening screen and bury the habits. */
const FIRST_ROWS = 12;
const MORE_ROWS = 50;

export function DueTasks({ today }: { today: Day }) {
  const read = useCallback(
    ({ tasks }: { tasks: ReadonlyMap<string, Task> }) => openTasksDueBy(tasks.values(), today),
    [today],
  );
  const due = useWhileActive(useTasksStore, read);
  const [shown, setShown] = useState(FIRST_ROWS);
  const rest = due.length - shown;
  return (
    <Section title={due.length > 0 ? `Due · ${due.length}` : 'Due'}>
      {due.length === 0 && (
        <Hint>{`Nothing is due. To add a task, write “- [ ] Call Sam @${today}” in any note.`}</Hint>
      )}
      {due.slice(0, shown).map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
      {rest > 0 && (
        <Button
          label={`Show ${Math.min(rest, MORE_ROWS)} more`}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </Section>
  );
}
