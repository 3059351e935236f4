import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Day } from '../../domain/dates/day';
import { openTasksDueBy } from '../../domain/tasks/openTasksDueBy';
import { useTasksStore } from '../../store/tasksStore';
import { Button } from '../Button';
import { Hint } from '../Hint';
import { Section } from '../Section';
import { TaskRow } from '../tasks/TaskRow';

/** A long backlog would otherwise slow the opening screen and bury the habits. */
const FIRST_ROWS = 12;
const MORE_ROWS = 50;

export function DueTasks({ today }: { today: Day }) {
  const due = useTasksStore(useShallow((state) => openTasksDueBy(state.tasks.values(), today)));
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
