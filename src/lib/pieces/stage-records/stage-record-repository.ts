import { eq } from 'drizzle-orm';

import type { Database, Executor } from '@/lib/database/database';
import { STAGE_TABLES } from '@/lib/database/schema';
import { createTimestamps, getNextUpdatedAt } from '@/lib/database/timestamps';
import type { Stage } from '@/lib/domain/stages';
import { reindexPieces } from '@/lib/piece-index/reindex-pieces';

import { pickStageFields, type FieldsByStage } from './stage-fields';

type StageTable = (typeof STAGE_TABLES)[Stage];

export async function readStageFields<Key extends Stage>(
  executor: Executor,
  pieceId: string,
  stage: Key,
): Promise<FieldsByStage[Key]> {
  const table: StageTable = STAGE_TABLES[stage];
  const [record] = await executor.select().from(table).where(eq(table.pieceId, pieceId));
  return pickStageFields(stage, record ?? null);
}

/** Writes only `changes` to the stage's record, which it creates if needed. It does not reindex. */
export async function writeStageFields<Key extends Stage>(
  transaction: Executor,
  pieceId: string,
  stage: Key,
  changes: Partial<FieldsByStage[Key]>,
): Promise<void> {
  const table: StageTable = STAGE_TABLES[stage];
  await transaction
    .insert(table)
    .values({ ...changes, pieceId, ...createTimestamps() })
    .onConflictDoUpdate({
      target: table.pieceId,
      set: { ...changes, updatedAt: getNextUpdatedAt(table) },
    });
}

export function saveStageFields<Key extends Stage>(
  database: Database,
  pieceId: string,
  stage: Key,
  changes: Partial<FieldsByStage[Key]>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await writeStageFields(transaction, pieceId, stage, changes);
    await reindexPieces(transaction, [pieceId]);
  });
}
