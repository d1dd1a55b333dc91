import { z } from 'zod';

import { formatCount } from '@/lib/text/format-text';

const MAX_COMMENT_LENGTH = 1000;

export const commentFormSchema = z.object({
  body: z
    .string()
    .trim()
    .max(
      MAX_COMMENT_LENGTH,
      `A comment can have up to ${formatCount(MAX_COMMENT_LENGTH, 'character')}.`,
    ),
});
