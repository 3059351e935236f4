import type { ZodType } from 'zod';
import { Refusal } from './refusal';

/** The checked value, or a refusal with the schema's first complaint. */
export function parseOrRefuse<T>(schema: ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (!result.success) throw new Refusal(result.error.issues[0]?.message);
  return result.data;
}
