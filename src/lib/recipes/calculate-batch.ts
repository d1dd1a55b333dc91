import type { RecipeLine } from '@/lib/database/schema';
import { roundToDigits } from '@/lib/measurements/format-measurement';

import { partitionLines, sumAmounts } from './recipe-fields';

export interface BatchLine extends RecipeLine {
  /** Rounded to 0.1 g. */
  weightG: number;
}

/**
 * Scales the base lines to total `batchWeightG`, and the additives by the same factor. On a base in
 * grams, a percent additive is a percentage of the base. Returns [] if there are no base lines.
 */
export function calculateBatch(lines: readonly RecipeLine[], batchWeightG: number): BatchLine[] {
  const { baseLines, additiveLines } = partitionLines(lines);
  const baseUnit = baseLines[0]?.unit;
  if (baseUnit === undefined) return [];
  const baseTotal = sumAmounts(baseLines);
  return [...baseLines, ...additiveLines].map((line) => {
    const divisor = line.unit === 'pct' && baseUnit === 'g' ? 100 : baseTotal;
    return { ...line, weightG: roundToTenth((line.amount * batchWeightG) / divisor) };
  });
}

/** Rounds a half up. `toFixed(1)` alone rounds 0.35 down, because its binary value is slightly less. */
function roundToTenth(value: number): number {
  return Math.round(roundToDigits(value * 10, 6)) / 10;
}

/** Returns "2,000 g" or "12.5 g". A weight that was rounded to zero is "< 0.1 g". */
export function formatBatchWeight(weightG: number): string {
  return weightG === 0
    ? '< 0.1 g'
    : `${weightG.toLocaleString('en-US', { maximumFractionDigits: 1 })} g`;
}
