import { and, eq, inArray, isNull, or, type SQL } from 'drizzle-orm';

import type { Database, Executor } from '@/lib/database/database';
import { finishedData, formedData, pieceIndex, pieces } from '@/lib/database/schema';
import { readNameKeys } from '@/lib/library/usage';
import { normalizeText } from '@/lib/text/normalize-text';

import { getMedian, measureShrinkage } from './shrinkage';

export interface ClayReference {
  /** Null for a typed name. */
  clayBodyId: string | null;
  clayName: string;
}

export interface ClayShrinkage {
  /** The median linear shrinkage from Formed to Finished, from 0 to 1. */
  fraction: number;
  /** The number of pieces in the median. */
  pieceCount: number;
}

/**
 * Returns the shrinkage of the completed pieces made of `clay`, picked or typed, or null if none of
 * them was measured at both Formed and Finished.
 */
export async function getClayShrinkage(
  database: Database,
  clay: ClayReference,
): Promise<ClayShrinkage | null> {
  const rows = await database.runQuery(async (executor) => {
    const isMadeOfClay = await buildClayCondition(executor, clay);
    return executor
      .select({
        formed: { heightMm: formedData.heightMm, widthMm: formedData.widthMm },
        finished: { heightMm: finishedData.heightMm, widthMm: finishedData.widthMm },
      })
      .from(pieceIndex)
      .innerJoin(finishedData, eq(finishedData.pieceId, pieceIndex.pieceId))
      .innerJoin(formedData, eq(formedData.pieceId, pieceIndex.pieceId))
      .innerJoin(pieces, eq(pieces.id, pieceIndex.pieceId))
      .where(and(isMadeOfClay, eq(pieceIndex.status, 'completed')));
  });
  const fractions = rows.flatMap(
    ({ formed, finished }) => measureShrinkage(formed, finished) ?? [],
  );
  if (fractions.length === 0) return null;
  return { fraction: getMedian(fractions), pieceCount: fractions.length };
}

async function buildClayCondition(
  executor: Executor,
  { clayBodyId, clayName }: ClayReference,
): Promise<SQL | undefined> {
  const clayKey = normalizeText(clayName);
  if (clayBodyId === null) return eq(pieceIndex.clayKey, clayKey);
  const nameKeys = await readNameKeys(executor, clayBodyId);
  return and(
    inArray(pieceIndex.clayKey, [clayKey, ...nameKeys.clay]),
    // Two brands can sell different clays under one name.
    or(eq(pieces.clayBodyId, clayBodyId), isNull(pieces.clayBodyId)),
  );
}
