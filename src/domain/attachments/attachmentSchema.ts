import { z } from 'zod';

export const attachmentSchema = z.object({
  noteId: z.string(),
  kind: z.enum(['drawing', 'audio']),
  /** Relative to the notes folder. */
  path: z.string().regex(/^attachments\/[\w-]+\.\w+$/),
  durationSec: z.int().nullable(),
  createdAt: z.number(),
});

export type AttachmentFields = z.infer<typeof attachmentSchema>;
export type Attachment = AttachmentFields & { id: string };
