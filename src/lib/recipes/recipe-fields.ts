import type { Recipe, RecipeLine, RecipeUnit } from '@/lib/database/schema';
import type { Timestamps } from '@/lib/database/timestamps';
import { MAX_RECIPE_AMOUNT, MIN_RECIPE_AMOUNT } from '@/lib/library/limits';
import { roundToDigits } from '@/lib/measurements/format-measurement';
import { parseGroupedNumber, parseNumber, type ParseResult } from '@/lib/measurements/parse-number';

export type RecipeFields = Omit<Recipe, 'id' | keyof Timestamps>;

export const RECIPE_UNIT_SYMBOLS: Record<RecipeUnit, string> = { g: 'g', pct: '%' };

const TOTAL_FRACTION_DIGITS = 4;

export function isAmountInRange(amount: number): boolean {
  return amount >= MIN_RECIPE_AMOUNT && amount <= MAX_RECIPE_AMOUNT;
}

export function parseAmount(text: string, unit: RecipeUnit): ParseResult<number> {
  return unit === 'g' ? parseGroupedNumber(text) : parseNumber(text);
}

/** Returns text that `parseAmount` reads as `amount`. "1.125" is ambiguous in grams; "1.1250" is not. */
export function formatAmountDigits(amount: number, unit: RecipeUnit): string {
  const digits = String(amount);
  return parseAmount(digits, unit).ok ? digits : `${digits}0`;
}

/** Returns "47.3%" or "250 g". */
export function formatAmount(amount: number, unit: RecipeUnit): string {
  return `${formatAmountDigits(amount, unit)}${unit === 'g' ? ' g' : '%'}`;
}

/** Returns the sum without floating-point noise. */
export function sumAmounts(lines: readonly Pick<RecipeLine, 'amount'>[]): number {
  const total = lines.reduce((sum, line) => sum + line.amount, 0);
  return roundToDigits(total, TOTAL_FRACTION_DIGITS);
}

export function partitionLines<Line extends Pick<RecipeLine, 'isAdditive'>>(
  lines: readonly Line[],
): { baseLines: Line[]; additiveLines: Line[] } {
  return {
    baseLines: lines.filter((line) => !line.isAdditive),
    additiveLines: lines.filter((line) => line.isAdditive),
  };
}
