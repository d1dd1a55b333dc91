import { z } from 'zod';

import type { DecorationLayer } from '@/lib/database/schema';
import { LAYER_TYPES } from '@/lib/domain/material-types';
import { APPLICATION_METHODS } from '@/lib/domain/techniques';
import { normalizeNumerals } from '@/lib/measurements/parse-number';
import { trimToNull } from '@/lib/text/normalize-text';

import { COATS_RANGE, type LayerFields } from './layer-fields';

const COATS_ERROR = `Enter a whole number from ${COATS_RANGE.min} to ${COATS_RANGE.max}.`;

const coatsSchema = z
  .string()
  .overwrite(normalizeNumerals)
  .regex(/^\d*$/, COATS_ERROR)
  .transform((digits) => (digits === '' ? null : Number(digits)))
  .pipe(z.number(COATS_ERROR).min(COATS_RANGE.min).max(COATS_RANGE.max).nullable());

export const layerFormSchema = z
  .object({
    material: z.object({
      materialId: z.string().nullable(),
      recipeId: z.string().nullable(),
      materialText: z.string().transform(trimToNull).nullable(),
    }),
    type: z.enum(LAYER_TYPES).nullable(),
    method: z.enum(APPLICATION_METHODS).nullable(),
    coats: coatsSchema,
    location: z.string().transform(trimToNull),
    notes: z.string().transform(trimToNull),
  })
  .transform(({ material, ...fields }): LayerFields => ({ ...material, ...fields }));

export type LayerFormValues = z.input<typeof layerFormSchema>;

export function getLayerFormValues(layer?: DecorationLayer): LayerFormValues {
  return {
    material: {
      materialId: layer?.materialId ?? null,
      recipeId: layer?.recipeId ?? null,
      materialText: layer?.materialText ?? null,
    },
    type: layer?.type ?? null,
    method: layer?.method ?? null,
    coats: layer?.coats?.toString() ?? '',
    location: layer?.location ?? '',
    notes: layer?.notes ?? '',
  };
}
