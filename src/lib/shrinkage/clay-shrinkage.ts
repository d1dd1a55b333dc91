import { and, eq, inArray, isNotNull, isNull, or, type SQL } from 'drizzle-orm';

import type { Database, Executor } from '@/lib/database/database';
import { pieceIndex } from '@/lib/database/schema';
import { readNameKeys } from '@/lib/library/usage';
import { normalizeText } from '@/lib/text/normalize-text';

import { getMean } from './shrinkage';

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
export function getClayShrinkage(
  database: Database,
  clay: ClayReference,
): Promise<ClayShrinkage | null> {
  return database.runQuery(async (executor) => {
    const isMatch = and(await buildClayCondition(executor, clay), isNotNull(pieceIndex.shrinkage));
    const pieceCount = await executor.$count(pieceIndex, isMatch);
    if (pieceCount === 0) return null;

    const middleRows = await executor
      .select({ shrinkage: pieceIndex.shrinkage })
      .from(pieceIndex)
      .where(isMatch)
      .orderBy(pieceIndex.shrinkage)
      .limit(pieceCount % 2 === 0 ? 2 : 1)
      .offset(Math.floor((pieceCount - 1) / 2));
    return { fraction: getMean(middleRows.flatMap((row) => row.shrinkage ?? [])), pieceCount };
  });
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
    or(eq(pieceIndex.clayBodyId, clayBodyId), isNull(pieceIndex.clayBodyId)),
  );
}
