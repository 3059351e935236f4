import { z } from 'zod';

/** A note's or a device's id, as files may give it. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
