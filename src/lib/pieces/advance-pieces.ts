import { groupByKey } from '@/lib/collections/arrays';
import type { Database } from '@/lib/database/database';
import type { Piece } from '@/lib/database/schema';
import { getNextStage, STAGE_LABELS } from '@/lib/domain/stages';
import { formatCount } from '@/lib/text/format-text';

import { getPieceIds, readPieces } from './read-pieces';
import { getShortTitle } from './short-title';
import { undoTransitions, writeTransition, type StageTransition } from './stage-transitions';

export interface AdvanceResult {
  transitions: StageTransition[];
  /** The number of requested pieces that are finished or abandoned. */
  skippedCount: number;
}

/** Moves each piece in progress one stage forward, and dates that stage today if it has no date. */
export function advancePieces(
  database: Database,
  pieceIds: readonly string[],
): Promise<AdvanceResult> {
  return database.runTransaction(async (transaction) => {
    const requestedPieces = await readPieces(transaction, pieceIds);
    const movablePieces = requestedPieces.filter(canAdvance);
    const transitions: StageTransition[] = [];

    for (const [previousStage, group] of groupByKey(movablePieces, (piece) => piece.stage)) {
      const stage = getNextStage(previousStage);
      if (stage) transitions.push(await writeTransition(transaction, group, previousStage, stage));
    }
    return { transitions, skippedCount: requestedPieces.length - movablePieces.length };
  });
}

export function undoAdvance(database: Database, { transitions }: AdvanceResult): Promise<void> {
  return undoTransitions(database, transitions);
}

export function canAdvance({ stage, status }: Pick<Piece, 'stage' | 'status'>): boolean {
  return status !== 'abandoned' && stage !== 'finished';
}

export function getAdvancedIds({ transitions }: AdvanceResult): string[] {
  return transitions.flatMap((transition) => getPieceIds(transition.pieces));
}

/** Returns the text of the toast that follows an Advance. */
export function describeAdvance({ transitions, skippedCount }: AdvanceResult): string {
  const movedPieces = transitions.flatMap((transition) => transition.pieces);
  const [firstTransition] = transitions;
  const [firstPiece] = movedPieces;
  if (!firstTransition || !firstPiece) return 'Finished and abandoned pieces don’t advance';

  const countText = formatCount(movedPieces.length, 'piece');
  const subject = movedPieces.length === 1 ? `${getShortTitle(firstPiece)} is` : `${countText} are`;
  const summary =
    transitions.length === 1
      ? `${subject} now ${STAGE_LABELS[firstTransition.stage]}`
      : `${countText} moved to their next stage`;
  if (skippedCount === 0) return summary;
  return `${summary}. Skipped ${formatCount(skippedCount, 'finished or abandoned piece')}.`;
}
