import { z } from 'zod';
import { fingerprint } from '../../domain/fingerprint';
import { idSchema } from '../../domain/notes/idSchema';
import type { NoteVersion } from '../../domain/notes/note';
import { parseJson } from '../../domain/parseJson';
import { Refusal } from '../../domain/refusal';
import { instantSchema, titleSchema } from './headerSchema';
import { deviceFolder } from './layout';
import { toBytes, toText } from './text';

const versionFileSchema = z.object({
  noteId: idSchema,
  /** The note's title at the time, for a reader who has no other file of that note. */
  title: titleSchema.optional(),
  savedAt: instantSchema,
  reason: z.enum(['snapshot', 'conflict', 'missing']),
  body: z.string(),
});

export type VersionFile = z.infer<typeof versionFileSchema>;

/** A version's file is written once and never changed. */
export function versionPath(device: string, { id, reason }: Pick<NoteVersion, 'id' | 'reason'>) {
  return `${deviceFolder(device)}versions/${reason}-${fingerprint(id)}.json`;
}

export function writeVersionFile(version: VersionFile): Uint8Array {
  const { noteId, title, savedAt, reason, body } = version;
  const fields = { noteId, title, savedAt: new Date(savedAt).toISOString(), reason, body };
  return toBytes(`${JSON.stringify(fields)}\n`);
}

export function readVersionFile(bytes: Uint8Array): VersionFile {
  const { data } = versionFileSchema.safeParse(parseJson(toText(bytes)));
  if (!data) throw new Refusal('This version has not fully arrived, or is damaged.');
  return data;
}
