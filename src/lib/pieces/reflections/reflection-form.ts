import { z } from 'zod';

import type { Reflection } from '@/lib/database/schema';
import { getToday } from '@/lib/dates/calendar-date';
import { trimToNull } from '@/lib/text/normalize-text';

export const reflectionFormSchema = z
  .object({
    date: z.iso.date(),
    worked: z.string().transform(trimToNull),
    improve: z.string().transform(trimToNull),
  })
  .refine(({ worked, improve }) => worked !== null || improve !== null, {
    path: ['worked'],
    error: 'Write what worked, what to improve, or both.',
  });

export function getReflectionFormValues(
  reflection?: Reflection,
): z.input<typeof reflectionFormSchema> {
  return {
    date: reflection?.date ?? getToday(),
    worked: reflection?.worked ?? '',
    improve: reflection?.improve ?? '',
  };
}
