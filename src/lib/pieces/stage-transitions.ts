import { sql } from 'drizzle-orm';

import { isOneOf } from '@/lib/database/conditions';
import type { Database, Executor } from '@/lib/database/database';
import { pieces, type Piece } from '@/lib/database/schema';
import { getNextUpdatedAt } from '@/lib/database/timestamps';
import { getImpliedStatus, STAGES, type Stage } from '@/lib/domain/stages';
import { reindexPieces } from '@/lib/piece-index/reindex-pieces';

import { getPieceIds, readPieces } from './read-pieces';
import { fillStageDates, revertStageDates, type StageDateWrite } from './stage-dates';

/** The pieces that one action moved from `previousStage` to `stage`. */
export interface StageTransition {
  previousStage: Stage;
  stage: Stage;
  pieces: Piece[];
  dateWrite: StageDateWrite;
}

/** Moves `group` to `stage` and reindexes it. A forward move dates `stage`, but no skipped stage. */
export async function writeTransition(
  transaction: Executor,
  group: Piece[],
  previousStage: Stage,
  stage: Stage,
): Promise<StageTransition> {
  const pieceIds = getPieceIds(group);
  const isForwardMove = STAGES.indexOf(stage) > STAGES.indexOf(previousStage);
  await writeStage(transaction, pieceIds, stage);
  const dateWrite = await fillStageDates(transaction, isForwardMove ? pieceIds : [], stage);
  await reindexPieces(transaction, pieceIds);
  return { previousStage, stage, pieces: group, dateWrite };
}

/** Reverts the stage, status and date that each transition wrote, unless the piece moved again. */
export function undoTransitions(
  database: Database,
  transitions: readonly StageTransition[],
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const { previousStage, stage, pieces: group, dateWrite } of transitions) {
      const currentPieces = await readPieces(transaction, getPieceIds(group));
      const unmovedIds = new Set(
        getPieceIds(currentPieces.filter((piece) => piece.stage === stage)),
      );
      const datedIds = dateWrite.pieceIds.filter((pieceId) => unmovedIds.has(pieceId));

      await writeStage(transaction, [...unmovedIds], previousStage);
      await revertStageDates(transaction, { ...dateWrite, pieceIds: datedIds });
      await reindexPieces(transaction, [...unmovedIds]);
    }
  });
}

/** Sets `stage` and the status that it implies. An abandoned piece stays abandoned. */
async function writeStage(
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
