import type { Task } from '../../domain/tasks/task';
import { runBatch, type Database } from '../database';
import { eachRow, type OnSkip } from '../rows';

interface TaskEntry {
  task: Task;
  /** When its line left its note, or null while the line is there. */
  vanishedAt: number | null;
}

export function eachTask(db: Database, onSkip: OnSkip, visit: (entry: TaskEntry) => void) {
  return eachRow<Task, number | null>(
    db,
    { table: 'tasks', extra: 'vanished_at' },
    onSkip,
    (task, vanishedAt) => visit({ task, vanishedAt }),
  );
}

export function writeTasks(db: Database, entries: readonly TaskEntry[]) {
  return runBatch(
    db,
    `INSERT INTO tasks (id, data, vanished_at)
     SELECT value ->> '$.task.id', value -> 'task', value ->> 'vanishedAt' FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET data = excluded.data, vanished_at = excluded.vanished_at`,
    entries,
  );
}

export async function forgetVanishedTasks(db: Database, before: number) {
  await db.runAsync('DELETE FROM tasks WHERE vanished_at < ?', before);
}
