import type { RecipeLine } from '@/lib/database/schema';

import { partitionLines, sumAmounts } from '../recipe-fields';
import { resolveValue, type WrittenAmount } from './written-amount';

type Row = Pick<RecipeLine, 'amount' | 'isAdditive'>;

const TOTAL_TOLERANCE = 0.002;
const MIN_TOTAL_RATIO = 0.9;

/** Returns the numbers of a total line, one for each column. */
export function readTotals(content: string, allAmounts: WrittenAmount[]): number[] {
  return (content.match(/\d+(?:[.,]\d+)*/g) ?? []).map(
    (digits) => resolveValue({ digits, unit: null }, allAmounts) ?? 0,
  );
}

export function isTotalCorrect(totals: number[], rows: Row[]): boolean {
  const { baseLines, additiveLines } = partitionLines(rows);
  const sums = [rows, baseLines, additiveLines].map(sumAmounts);
  return (
    totals.length === 0 ||
    totals.some((total) => sums.some((sum) => Math.abs(sum - total) <= total * TOTAL_TOLERANCE))
  );
}

/** A number well below the sum of `rows` is a page number, or an amount that lost its name. */
export function isTooSmallForTotal(totals: number[], rows: Row[]): boolean {
  return totals.length > 0 && Math.max(...totals) < sumAmounts(rows) * MIN_TOTAL_RATIO;
}
