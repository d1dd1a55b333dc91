import type { RecipeLine, RecipeUnit } from '@/lib/database/schema';
import { roundToDigits } from '@/lib/measurements/format-measurement';
import { UNITS } from '@/lib/measurements/measurement-units';

import { isAmountInRange, partitionLines, sumAmounts } from '../recipe-fields';
import type { SectionRow } from './read-sections';

const MAX_PERCENT_TOTAL = 200;
const PERCENT_TOTAL_TOLERANCE = 10;
const CONVERTED_FRACTION_DIGITS = 2;

/** Returns the unit that the base lines share. Without a written unit, their total decides. */
export function resolveBaseUnit(rows: SectionRow[]): RecipeUnit {
  const { baseLines, additiveLines } = partitionLines(rows);
  const total = sumAmounts(baseLines);
  const writtenUnit = baseLines.find((row) => row.unit !== null)?.unit;
  if (baseLines[0]?.unit === 'pct') return 'pct';
  if ((writtenUnit && writtenUnit !== 'pct') || total > MAX_PERCENT_TOTAL) return 'g';
  // In 4/3/2/1 plus 2%, the additive is a percentage of the total, as it is on a base in grams.
  const isInParts = baseLines.length > 0 && Math.abs(total - 100) > PERCENT_TOTAL_TOLERANCE;
  return isInParts && additiveLines.some((row) => row.unit === 'pct') ? 'g' : 'pct';
}

/** Returns null if the amount is out of range, or is a weight that has no ratio to a percent base. */
export function toRecipeLine(
  { ingredient, amount, unit, isAdditive }: SectionRow,
  baseUnit: RecipeUnit,
): RecipeLine | null {
  const line: RecipeLine = { ingredient, amount, unit: baseUnit, isAdditive };
  if (unit === 'pct') {
    line.unit = 'pct';
    line.isAdditive ||= baseUnit === 'g';
  } else if (unit !== null && unit !== 'parts') {
    if (baseUnit === 'pct' && !isAdditive) return null;
    line.unit = 'g';
    if (unit !== 'g')
      line.amount = roundToDigits(amount * UNITS[unit].factor, CONVERTED_FRACTION_DIGITS);
  }
  return isAmountInRange(line.amount) ? line : null;
}
