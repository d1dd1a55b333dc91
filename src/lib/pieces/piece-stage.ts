import { eq, sql } from 'drizzle-orm';

import { isOneOf } from '@/lib/database/conditions';
import type { Database, Executor } from '@/lib/database/database';
import { pieces } from '@/lib/database/schema';
import { getNextUpdatedAt } from '@/lib/database/timestamps';
import { getImpliedStatus, STAGES, type Stage } from '@/lib/domain/stages';
import { reindexPieces } from '@/lib/piece-index/reindex-pieces';

import { fillStageDates } from './stage-dates';

/** Moves a piece to any `stage`. A forward move dates that stage, but not the skipped stages. */
export function setPieceStage(database: Database, pieceId: string, stage: Stage): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const [piece] = await transaction.select().from(pieces).where(eq(pieces.id, pieceId));
    if (!piece || piece.stage === stage) return;

    await writeStage(transaction, [pieceId], stage);
    const isForwardMove = STAGES.indexOf(stage) > STAGES.indexOf(piece.stage);
    if (isForwardMove) await fillStageDates(transaction, [pieceId], stage);
    await reindexPieces(transaction, [pieceId]);
  });
}

/** Sets the status to 'abandoned', or back to the status that the piece's stage implies. */
export function setPieceAbandoned(
  database: Database,
  pieceId: string,
  isAbandoned: boolean,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const [piece] = await transaction.select().from(pieces).where(eq(pieces.id, pieceId));
    if (!piece) return;

    const status = isAbandoned ? 'abandoned' : getImpliedStatus(piece.stage);
    await transaction
      .update(pieces)
      .set({ status, updatedAt: getNextUpdatedAt(pieces) })
      .where(eq(pieces.id, pieceId));
    await reindexPieces(transaction, [pieceId]);
  });
}

/** Sets `stage` and the status that it implies. An abandoned piece stays abandoned. */
export async function writeStage(
  transaction: Executor,
  pieceIds: readonly string[],
  stage: Stage,
): Promise<void> {
  const status = sql`iif(${pieces.status} = 'abandoned', 'abandoned', ${getImpliedStatus(stage)})`;
  await transaction
    .update(pieces)
    .set({ stage, status, updatedAt: getNextUpdatedAt(pieces) })
    .where(isOneOf(pieces.id, pieceIds));
}
