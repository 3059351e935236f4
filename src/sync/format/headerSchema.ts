import { z } from 'zod';
import { idSchema } from '../../domain/notes/idSchema';

export const titleSchema = z.string().min(1).max(1000);

/** Written as an ISO date for people, and held as milliseconds. */
export const instantSchema = z.iso.datetime({ offset: true }).transform(Date.parse);

/** The app's own fields in a note's front matter. */
export const headerSchema = z.object({
  id: idSchema,
  title: titleSchema,
  created: instantSchema,
  updated: instantSchema,
  font: z.string().nullable().default(null),
  deleted: z.boolean().default(false),
  /** The device that made the latest edit. */
  by: z.string(),
  seen: z.record(idSchema, z.int().min(0)),
  /** With `hash`, this tells the body that the app wrote from one that was edited or cut short. */
  length: z.int().min(0),
  hash: z.string(),
});

export type Header = z.infer<typeof headerSchema>;
