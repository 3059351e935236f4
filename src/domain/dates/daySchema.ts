import { z } from 'zod';
import { isDay } from './day';

export const daySchema = z.string().refine(isDay, 'Not a real date in the form YYYY-MM-DD.');
