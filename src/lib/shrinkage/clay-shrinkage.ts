import { and, eq } from 'drizzle-orm';

import type { Database } from '@/lib/database/database';
import { finishedData, formedData, pieceIndex, pieces } from '@/lib/database/schema';
import { normalizeText } from '@/lib/text/normalize-text';

import { getMedian, measureShrinkage } from './shrinkage';

export interface ClayShrinkage {
  /** The median linear shrinkage from Formed to Finished, from 0 to 1. */
  fraction: number;
  /** The number of pieces in the median. */
  pieceCount: number;
}

/**
 * Returns the shrinkage of the completed pieces whose clay body is `clayName`, picked or typed, or
 * null if none of them was measured at both Formed and Finished.
 */
export async function getClayShrinkage(
  database: Database,
  clayName: string,
): Promise<ClayShrinkage | null> {
  const rows = await database.runQuery((executor) =>
    executor
      .select({
        formed: { heightMm: formedData.heightMm, widthMm: formedData.widthMm },
        finished: { heightMm: finishedData.heightMm, widthMm: finishedData.widthMm },
      })
      .from(pieceIndex)
      .innerJoin(finishedData, eq(finishedData.pieceId, pieceIndex.pieceId))
      .innerJoin(formedData, eq(formedData.pieceId, pieceIndex.pieceId))
      .innerJoin(pieces, eq(pieces.id, pieceIndex.pieceId))
      .where(and(eq(pieceIndex.clayKey, normalizeText(clayName)), eq(pieces.status, 'completed'))),
  );
  const fractions = rows.flatMap(
    ({ formed, finished }) => measureShrinkage(formed, finished) ?? [],
  );
  if (fractions.length === 0) return null;
  return { fraction: getMedian(fractions), pieceCount: fractions.length };
}
