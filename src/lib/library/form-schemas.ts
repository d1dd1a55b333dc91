import { z } from 'zod';

import { isConeRangeOrdered } from '@/lib/domain/cone-range';
import { CONES } from '@/lib/domain/cones';
import { formatCount } from '@/lib/text/format-text';
import { trimToNull } from '@/lib/text/normalize-text';

import { MAX_LIBRARY_NOTES_LENGTH, MAX_NAME_LENGTH } from './limits';

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Keep this to ${formatCount(maxLength, 'character')} or fewer.`);
}

/** One line with single spaces, or null if it is blank. */
export const nameSchema = createTextSchema(MAX_NAME_LENGTH).transform((text) =>
  trimToNull(text.replace(/\s+/g, ' ')),
);

/** Text whose line breaks are line feeds, or null if it is blank. */
export const notesSchema = createTextSchema(MAX_LIBRARY_NOTES_LENGTH).transform((text) =>
  trimToNull(text.replace(/\r\n?|[\u2028\u2029]/g, '\n')),
);

export const coneRangeSchema = z
  .object({ minCone: z.enum(CONES).nullable(), maxCone: z.enum(CONES).nullable() })
  .superRefine((range, context) => {
    if (isConeRangeOrdered(range)) return;
    context.addIssue(`Cone ${range.minCone} is hotter than cone ${range.maxCone}.`);
  });
