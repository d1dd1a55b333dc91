import { formatConeRange } from '@/lib/domain/cone-range';
import { MATERIAL_TYPE_LABELS } from '@/lib/domain/material-types';
import { joinDetails } from '@/lib/text/format-text';

import type { LibraryChoice } from './choices';

/** Returns "Amaco · Glaze · Cone 5 to 6" or "Recipe · Cone 6". */
export function describeChoice(choice: Omit<LibraryChoice, 'id' | 'photoFileName'>): string {
  return joinDetails([
    choice.kind === 'recipe' && 'Recipe',
    choice.brand !== choice.name && choice.brand,
    choice.type && MATERIAL_TYPE_LABELS[choice.type],
    // No-break spaces keep the range on one line.
    formatConeRange(choice)?.replaceAll(' ', '\u00a0'),
  ]);
}
