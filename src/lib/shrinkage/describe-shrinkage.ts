import type { LengthUnit } from '@/lib/domain/units';
import { formatSize, roundToDigits, type Size } from '@/lib/measurements/format-measurement';
import { UNITS } from '@/lib/measurements/measurement-units';
import { formatCount } from '@/lib/text/format-text';

import type { ClayShrinkage } from './clay-shrinkage';
import { formatShrinkage, getDimensionLosses, measureShrinkage } from './shrinkage';

const DIMENSION_LABELS: Record<keyof Size, string> = { heightMm: 'height', widthMm: 'width' };

/** Returns the sentence that predicts the finished size of a piece whose size is `formed`. */
export function describePrediction(
  clayName: string,
  { fraction, pieceCount }: ClayShrinkage,
  formed: Size,
  unit: LengthUnit,
): string {
  const basis = `Your ${clayName} shrinks ${formatShrinkage(fraction)} (${formatCount(pieceCount, 'piece')})`;
  const predictedSize = {
    heightMm: formed.heightMm && predictLength(formed.heightMm, fraction, unit),
    widthMm: formed.widthMm && predictLength(formed.widthMm, fraction, unit),
  };
  const sizeText = formatSize(predictedSize, unit);
  return sizeText === null
    ? `${basis}. Add a size to see how big this will finish.`
    : `${basis}, so this should finish about ${sizeText}.`;
}

/** Returns the sentence that reports a piece's shrinkage, or null if no dimension can be compared. */
export function describeMeasuredShrinkage(formed: Size, finished: Size): string | null {
  const losses = getDimensionLosses(formed, finished);
  if (losses.length === 0) return null;
  const fraction = measureShrinkage(formed, finished);
  if (fraction === null) return 'This is larger than it was at Formed. Check both measurements.';

  const details = losses
    .filter(({ loss }) => loss >= 0)
    .map(({ dimension, loss }) => `${formatShrinkage(loss)} in ${DIMENSION_LABELS[dimension]}`);
  return details.length === 1
    ? `Shrank ${details.join('')} since it was formed.`
    : `Shrank ${formatShrinkage(fraction)} since it was formed: ${details.join(' and ')}.`;
}

/** Rounds to 1 mm or 0.1 in, so that the estimate implies no more precision than it has. */
function predictLength(formedMm: number, fraction: number, unit: LengthUnit): number {
  const { factor } = UNITS[unit];
  return roundToDigits((formedMm * (1 - fraction)) / factor, unit === 'mm' ? 0 : 1) * factor;
}
