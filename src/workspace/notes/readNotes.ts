import { readBodies } from '../../db/repositories/noteRepository';
import { enqueue, type Workspace } from '../workspace';

const BATCH_NOTES = 200;

/** A note's text as the user sees it, unsaved typing included. */
export async function readBody(ws: Workspace, noteId: string): Promise<string> {
  const stored = ws.drafts.has(noteId) ? null : await enqueue(ws, (db) => readBodies(db, [noteId]));
  return ws.drafts.get(noteId)?.text ?? stored?.get(noteId) ?? '';
}

/** Visits every present note's text, in batches that the user's own saves can go ahead of. */
export async function eachBody(
  ws: Workspace,
  visit: (noteId: string, body: string) => void,
): Promise<void> {
  await ws.ready;
  const ids = [...ws.notes.values()].flatMap((note) =>
    note.presence === 'present' ? note.id : [],
  );
  for (let start = 0; start < ids.length; start += BATCH_NOTES) {
    const batch = ids.slice(start, start + BATCH_NOTES);
    await enqueue(
      ws,
      async (db) => {
        for (const [noteId, body] of await readBodies(db, batch)) {
          visit(noteId, ws.drafts.get(noteId)?.text ?? body);
        }
      },
      { background: true },
    );
  }
}
