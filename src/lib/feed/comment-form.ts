import { z } from 'zod';

import { formatCount } from '@/lib/text/format-text';

export const MAX_COMMENT_LENGTH = 1000;

export const commentFormSchema = z.object({
  body: z
    .string()
    .trim()
    // The server counts code points, not UTF-16 units.
    .refine(
      (body) => [...body].length <= MAX_COMMENT_LENGTH,
      `A comment can have up to ${formatCount(MAX_COMMENT_LENGTH, 'character')}.`,
    ),
});
