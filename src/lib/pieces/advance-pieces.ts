import { groupByKey } from '@/lib/collections/arrays';
import { isOneOf } from '@/lib/database/conditions';
import type { Database, Executor } from '@/lib/database/database';
import { pieces, type Piece } from '@/lib/database/schema';
import { getPieceTitle } from '@/lib/domain/display-names';
import { getNextStage, STAGE_LABELS, type Stage } from '@/lib/domain/stages';
import { reindexPieces } from '@/lib/piece-index/reindex-pieces';
import { formatCount } from '@/lib/text/format-text';

import { writeStage } from './piece-stage';
import { fillStageDates, revertStageDates, type StageDateWrite } from './stage-dates';

const MAX_TOAST_TITLE_LENGTH = 40;

/** The pieces that one Advance moved from `previousStage` to `stage`. */
interface StageTransition {
  previousStage: Stage;
  stage: Stage;
  pieces: Piece[];
  dateWrite: StageDateWrite;
}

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
      if (!stage) continue;
      await writeStage(transaction, getIds(group), stage);
      const dateWrite = await fillStageDates(transaction, getIds(group), stage);
      transitions.push({ previousStage, stage, pieces: group, dateWrite });
    }

    await reindexPieces(transaction, getIds(movablePieces));
    return { transitions, skippedCount: requestedPieces.length - movablePieces.length };
  });
}

/** Reverts the stage, status and date that `advancePieces` wrote, unless the piece moved again. */
export function undoAdvance(database: Database, { transitions }: AdvanceResult): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const { previousStage, stage, pieces: group, dateWrite } of transitions) {
      const currentPieces = await readPieces(transaction, getIds(group));
      const unmovedIds = new Set(getIds(currentPieces.filter((piece) => piece.stage === stage)));
      const datedIds = dateWrite.pieceIds.filter((pieceId) => unmovedIds.has(pieceId));

      await writeStage(transaction, [...unmovedIds], previousStage);
      await revertStageDates(transaction, { ...dateWrite, pieceIds: datedIds });
      await reindexPieces(transaction, [...unmovedIds]);
    }
  });
}

export function canAdvance({ stage, status }: Pick<Piece, 'stage' | 'status'>): boolean {
  return status !== 'abandoned' && stage !== 'finished';
}

export function getAdvancedIds({ transitions }: AdvanceResult): string[] {
  return transitions.flatMap((transition) => getIds(transition.pieces));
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

/** Returns "Mug #12" in place of a title that would push the stage out of the toast. */
function getShortTitle(piece: Piece): string {
  const title = getPieceTitle(piece);
  return title.length > MAX_TOAST_TITLE_LENGTH ? getPieceTitle({ ...piece, title: null }) : title;
}

function readPieces(executor: Executor, pieceIds: readonly string[]): Promise<Piece[]> {
  return executor.select().from(pieces).where(isOneOf(pieces.id, pieceIds));
}

function getIds(group: readonly Piece[]): string[] {
  return group.map((piece) => piece.id);
}
