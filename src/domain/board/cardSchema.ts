import { z } from 'zod';
import { isRank } from './rank';

export const rankSchema = z.string().refine(isRank, 'Not a rank.');

const placeSchema = z.object({ stageId: z.string(), rank: rankSchema });

export const cardSchema = placeSchema.extend({
  /** The box's state when the card was placed. */
  done: z.boolean(),
  completedAt: z.number().nullable(),
  /** Where a ticked card returns to when it is unticked. */
  lastOpen: placeSchema.nullable(),
});

export type Place = z.infer<typeof placeSchema>;
export type Card = z.infer<typeof cardSchema>;
