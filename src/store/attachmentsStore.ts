import { create } from 'zustand';
import type { Attachment } from '../domain/attachments/attachmentSchema';
import { writeDrawing, type Stroke } from '../domain/attachments/drawing';
import * as attachments from '../workspace/sync/attachments';
import { action, onChange, request, workspace } from './session';

const NONE: readonly Attachment[] = [];

function groupByNote() {
  const byNote = new Map<string, Attachment[]>();
  for (const [id, fields] of workspace.records.attachment) {
    if (!fields) continue;
    if (!byNote.has(fields.noteId)) byNote.set(fields.noteId, []);
    byNote.get(fields.noteId)!.push({ ...fields, id });
  }
  byNote.forEach((list) => list.sort((a, b) => a.createdAt - b.createdAt));
  return { byNote };
}

const useAttachmentsStore = create(groupByNote);

onChange(({ loaded, recordKinds }) => {
  if (loaded || recordKinds.has('attachment')) useAttachmentsStore.setState(groupByNote());
});

/** Oldest first. */
export const useAttachments = (noteId: string) =>
  useAttachmentsStore(({ byNote }) => byNote.get(noteId) ?? NONE);

export const deleteAttachment = action(attachments.deleteAttachment);

export const saveDrawing = request((ws, noteId: string, strokes: readonly Stroke[]) =>
  attachments.addAttachment(ws, {
    noteId,
    kind: 'drawing',
    extension: 'svg',
    bytes: new TextEncoder().encode(writeDrawing(strokes)),
    durationSec: null,
  }),
);
