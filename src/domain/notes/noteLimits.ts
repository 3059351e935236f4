import { MAX_NOTE_BYTES, MAX_TASKS_PER_NOTE } from '../limits';
import { Refusal } from '../refusal';
import { scanTasks } from '../tasks/scanNote';
import type { TaskLine } from '../tasks/task';

function isTooLarge(body: string): boolean {
  // A UTF-16 unit takes one to three bytes, so most bodies need no encoding to tell.
  if (body.length * 3 <= MAX_NOTE_BYTES) return false;
  return body.length > MAX_NOTE_BYTES || new TextEncoder().encode(body).length > MAX_NOTE_BYTES;
}

/** The body's tasks. Refuses a body that is past a limit. */
export function scanWithinLimits(body: string): TaskLine[] {
  if (isTooLarge(body)) throw new Refusal('A note holds up to 2 MB of text.');
  const lines = scanTasks(body);
  if (lines.length > MAX_TASKS_PER_NOTE) throw new Refusal('A note holds up to 10,000 tasks.');
  return lines;
}
