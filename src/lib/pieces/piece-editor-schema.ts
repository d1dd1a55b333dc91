import { z } from 'zod';

import { normalizeNumerals } from '@/lib/measurements/parse-number';
import { trimToNull } from '@/lib/text/normalize-text';

import { MAX_BATCH_SIZE, type PieceFields } from './create-pieces';

const MAX_TITLE_LENGTH = 120;
const MAX_FORM_LENGTH = 60;

/** Returns the quantity that `text` names, 1 if it is blank, or null if it is invalid. */
export function parseQuantity(text: string): number | null {
  const digits = normalizeNumerals(text) || '1';
  const quantity = Number(digits);
  return /^\d+$/.test(digits) && quantity >= 1 && quantity <= MAX_BATCH_SIZE ? quantity : null;
}

function buildTextSchema(maxLength: number): z.ZodType<string | null, string> {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${maxLength} characters or fewer.`)
    .transform(trimToNull);
}

export const pieceEditorSchema = z
  .object({
    title: buildTextSchema(MAX_TITLE_LENGTH),
    form: buildTextSchema(MAX_FORM_LENGTH),
    folderId: z.string().nullable(),
    clayBody: z.object({
      clayBodyId: z.string().nullable(),
      clayBodyText: z.string().transform(trimToNull).nullable(),
    }),
    quantity: z
      .string()
      .transform(parseQuantity)
      .pipe(z.number(`Enter a whole number from 1 to ${MAX_BATCH_SIZE}.`)),
  })
  .transform(({ quantity, clayBody, ...fields }) => ({
    fields: { ...fields, ...clayBody },
    quantity,
  }));

export type PieceEditorValues = z.input<typeof pieceEditorSchema>;
export type PieceEditorOutput = z.output<typeof pieceEditorSchema>;

export function buildPieceEditorValues(fields: Partial<PieceFields>): PieceEditorValues {
  return {
    title: fields.title ?? '',
    form: fields.form ?? '',
    folderId: fields.folderId ?? null,
    clayBody: { clayBodyId: fields.clayBodyId ?? null, clayBodyText: fields.clayBodyText ?? null },
    quantity: '1',
  };
}
