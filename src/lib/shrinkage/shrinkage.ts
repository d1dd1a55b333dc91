import type { Size } from '@/lib/measurements/format-measurement';

const DIMENSIONS = ['heightMm', 'widthMm'] as const;

interface DimensionLoss {
  dimension: keyof Size;
  /** The fraction of the formed length that was lost. It is negative if the dimension grew. */
  loss: number;
}

/** Compares the dimensions that are set in both `formed` and `finished`. */
export function getDimensionLosses(formed: Size, finished: Size): DimensionLoss[] {
  return DIMENSIONS.flatMap((dimension) => {
    const formedMm = formed[dimension];
    const finishedMm = finished[dimension];
    if (formedMm === null || finishedMm === null) return [];
    return [{ dimension, loss: 1 - finishedMm / formedMm }];
  });
}

/**
 * Returns a piece's linear shrinkage as a fraction, or null if it cannot be measured. A dimension
 * that grew is ignored: it shows a handle, a lid or a slump, not the clay.
 */
export function measureShrinkage(formed: Size, finished: Size): number | null {
  const losses = getDimensionLosses(formed, finished)
    .map(({ loss }) => loss)
    .filter((loss) => loss >= 0);
  return losses.length === 0 ? null : getMean(losses);
}

/** Returns "12%" or "12.5%". */
export function formatShrinkage(fraction: number): string {
  return `${Number((fraction * 100).toFixed(1))}%`;
}

export function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
