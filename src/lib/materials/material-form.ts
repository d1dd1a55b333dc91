import { z } from 'zod';

import { MATERIAL_TYPES } from '@/lib/domain/material-types';
import { coneRangeSchema, nameSchema, notesSchema } from '@/lib/library/form-schemas';

import type { MaterialFields } from './materials';

export const materialFormSchema = z
  .object({
    brand: nameSchema,
    product: nameSchema,
    type: z.enum(MATERIAL_TYPES).nullable(),
    coneRange: coneRangeSchema,
    notes: notesSchema,
  })
  .transform(({ coneRange, ...fields }): MaterialFields => ({ ...fields, ...coneRange }));

export type MaterialFormValues = z.input<typeof materialFormSchema>;

export function toMaterialFormValues(material: MaterialFields | null): MaterialFormValues {
  return {
    brand: material?.brand ?? '',
    product: material?.product ?? '',
    type: material?.type ?? null,
    coneRange: { minCone: material?.minCone ?? null, maxCone: material?.maxCone ?? null },
    notes: material?.notes ?? '',
  };
}
