import { z } from 'zod';

import { notesSchema } from '@/lib/library/form-schemas';
import { MAX_TAG_COUNT, MAX_TAG_LENGTH } from '@/lib/library/limits';

import type { InspirationFields } from './inspirations';
import { formatTags, parseTags } from './tags';

export const inspirationFormSchema = z.object({
  text: notesSchema,
  tags: z
    .string()
    .transform(parseTags)
    .refine((tags) => tags.length <= MAX_TAG_COUNT, `Use up to ${MAX_TAG_COUNT} tags.`)
    .refine(
      (tags) => tags.every((tag) => tag.length <= MAX_TAG_LENGTH),
      `Keep each tag to ${MAX_TAG_LENGTH} characters, with commas between tags.`,
    ),
  savedPostId: z.string().nullable(),
});

export type InspirationFormValues = z.input<typeof inspirationFormSchema>;

export function toInspirationFormValues(
  inspiration: InspirationFields | null,
): InspirationFormValues {
  return {
    text: inspiration?.text ?? '',
    tags: formatTags(inspiration?.tags ?? []),
    savedPostId: inspiration?.savedPostId ?? null,
  };
}
