import { z } from 'zod';
import { habitSchema, weekdaysSchema } from './habitSchema';

export const habitFormSchema = z.object({
  name: habitSchema.shape.name,
  weekdays: weekdaysSchema.transform((weekdays) => [...new Set(weekdays)].sort()),
});

export type HabitForm = z.input<typeof habitFormSchema>;
