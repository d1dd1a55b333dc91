import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { formatCount } from '@/lib/text/format-text';

const MAX_COMMENT_LENGTH = 1000;

const commentFormSchema = z.object({
  body: z
    .string()
    .trim()
    .max(
      MAX_COMMENT_LENGTH,
      `A comment can have up to ${formatCount(MAX_COMMENT_LENGTH, 'character')}.`,
    ),
});

export type CommentForm = UseFormReturn<z.infer<typeof commentFormSchema>>;

export function useCommentForm(): CommentForm {
  return useForm({
    resolver: zodResolver(commentFormSchema),
    defaultValues: { body: '' },
    mode: 'onChange',
  });
}
