import { eq } from 'drizzle-orm';

import type { Database } from '@/lib/database/database';
import { pieces } from '@/lib/database/schema';
import { getNextUpdatedAt } from '@/lib/database/timestamps';
import { getImpliedStatus, type Stage } from '@/lib/domain/stages';
import { reindexPieces } from '@/lib/piece-index/reindex-pieces';

import { readPieces } from './read-pieces';
import { writeTransition, type StageTransition } from './stage-transitions';

/** Moves a piece to any `stage`. Returns null if the piece is already there or does not exist. */
export function setPieceStage(
  database: Database,
  pieceId: string,
  stage: Stage,
): Promise<StageTransition | null> {
  return database.runTransaction(async (transaction) => {
    const [piece] = await readPieces(transaction, [pieceId]);
    if (!piece || piece.stage === stage) return null;
    return writeTransition(transaction, [piece], piece.stage, stage);
  });
}

/** Sets the status to 'abandoned', or back to the status that the piece's stage implies. */
export function setPieceAbandoned(
  database: Database,
  pieceId: string,
  isAbandoned: boolean,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const [piece] = await readPieces(transaction, [pieceId]);
    if (!piece) return;

    const status = isAbandoned ? 'abandoned' : getImpliedStatus(piece.stage);
    await transaction
      .update(pieces)
      .set({ status, updatedAt: getNextUpdatedAt(pieces) })
      .where(eq(pieces.id, pieceId));
    await reindexPieces(transaction, [pieceId]);
  });
}
