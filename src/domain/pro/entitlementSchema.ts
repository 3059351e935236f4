import { z } from 'zod';

export const entitlementSchema = z.object({
  pro: z.boolean(),
  kind: z.enum(['trial', 'yearly', 'lifetime', 'none']),
  expiresAt: z.number().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
