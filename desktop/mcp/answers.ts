import { z } from 'zod';

export const READ_ONLY = { readOnlyHint: true, openWorldHint: false };

export const paging = {
  offset: z.int().min(0).default(0).describe('The nextOffset of the previous answer'),
  limit: z.int().min(1).max(200).default(50),
};

/** Where the page after this one starts, or null after the last. */
export const nextOffset = (total: number, { offset, limit }: { offset: number; limit: number }) =>
  offset + limit < total ? offset + limit : null;

export const answer = (result: object) => ({
  content: [{ type: 'text' as const, text: JSON.stringify(result) }],
});
