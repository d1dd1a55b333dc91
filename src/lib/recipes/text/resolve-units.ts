import type { RecipeLine, RecipeUnit } from '@/lib/database/schema';
import { roundToDigits } from '@/lib/measurements/format-measurement';
import { UNITS } from '@/lib/measurements/measurement-units';

import { isAmountInRange, partitionLines, sumAmounts } from '../recipe-fields';
import type { SectionRow } from './read-sections';
import type { WrittenUnit } from './written-amount';

const MAX_PERCENT_TOTAL = 200;
const PERCENT_TOTAL_TOLERANCE = 10;
const CONVERTED_FRACTION_DIGITS = 2;

/**
 * Removes the `rows` whose unit is ambiguous: a bare number among pounds, ounces or kilograms, a bare
 * number after a percentage among grams, and a weight among parts.
 */
export function removeAmbiguousRows(rows: SectionRow[]): SectionRow[] {
  const units = rows.map((row) => row.unit);
  const firstUnit = partitionLines(rows).baseLines.find((row) => row.unit !== null)?.unit ?? null;
  return rows.filter(({ unit }, index) => {
    if (unit !== null) return firstUnit !== 'parts' || unit === 'parts' || unit === 'pct';
    const previousUnit = units.slice(0, index).filter(Boolean).at(-1) ?? firstUnit;
    return previousUnit === 'pct' ? !isWeightUnit(firstUnit) : !isLargeWeightUnit(previousUnit);
  });
}

function isWeightUnit(unit: WrittenUnit | null): boolean {
  return unit === 'g' || isLargeWeightUnit(unit);
}

function isLargeWeightUnit(unit: WrittenUnit | null): boolean {
  return unit === 'kg' || unit === 'lb' || unit === 'oz';
}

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
