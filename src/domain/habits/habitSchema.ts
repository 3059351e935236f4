import { z } from 'zod';
import { daySchema } from '../dates/daySchema';
import { MAX_HABIT_NAME_LENGTH } from '../limits';

export const weekdaysSchema = z.array(z.int().min(1).max(7)).min(1, 'Choose at least one day.');

export const habitSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Give the habit a name.')
    .max(MAX_HABIT_NAME_LENGTH, `A habit name holds up to ${MAX_HABIT_NAME_LENGTH} characters.`),
  /** Oldest first. Each applies from its day on, so a change leaves past streaks alone. */
  schedules: z.array(z.object({ from: daySchema, weekdays: weekdaysSchema })).min(1),
  createdAt: daySchema,
  archived: z.boolean(),
});

export type HabitFields = z.infer<typeof habitSchema>;
export type Habit = HabitFields & { id: string };
