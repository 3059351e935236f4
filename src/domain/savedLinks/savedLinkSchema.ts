import { z } from 'zod';

export const savedLinkSchema = z.object({
  url: z.url({
    protocol: /^https?$/,
    error: 'Enter a web address that starts with http or https.',
  }),
  title: z.string(),
  savedAt: z.number(),
});

export type SavedLinkFields = z.infer<typeof savedLinkSchema>;
