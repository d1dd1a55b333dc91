import { groupByKey } from '@/lib/collections/arrays';
import { isOneOf } from '@/lib/database/conditions';
import type { Database, Executor } from '@/lib/database/database';
import { folders, pieces, type Piece } from '@/lib/database/schema';
import { getNextUpdatedAt } from '@/lib/database/timestamps';
import { reindexPieces } from '@/lib/piece-index/reindex-pieces';

import type { PieceFields } from './create-pieces';
import { getPieceIds, readPieces } from './read-pieces';

export type FolderAssignment = Pick<Piece, 'id' | 'folderId'>;

/** Writes nothing if no field changes, so that a backup merge does not treat the piece as newer. */
export function updatePiece(
  database: Database,
  pieceId: string,
  fields: Partial<PieceFields>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const [piece] = await readPieces(transaction, [pieceId]);
    const storedFields: Record<string, unknown> = { ...piece };
    const hasChange = Object.entries(fields).some(([name, value]) => value !== storedFields[name]);
    if (!hasChange) return;
    await writePieceFields(transaction, [pieceId], fields);
    await reindexPieces(transaction, [pieceId]);
  });
}

/** Sets the folder of `pieceIds`, and returns the previous folder of each piece that changed. */
export function filePieces(
  database: Database,
  pieceIds: readonly string[],
  folderId: string | null,
): Promise<FolderAssignment[]> {
  return database.runTransaction(async (transaction) => {
    const assignments = await transaction
      .select({ id: pieces.id, folderId: pieces.folderId })
      .from(pieces)
      .where(isOneOf(pieces.id, pieceIds));
    const changedAssignments = assignments.filter((piece) => piece.folderId !== folderId);
    const changedIds = getPieceIds(changedAssignments);
    await writePieceFields(transaction, changedIds, { folderId });
    await reindexPieces(transaction, changedIds);
    return changedAssignments;
  });
}

/** Reverts `filePieces`. A piece whose previous folder was deleted since becomes unfiled. */
export function restoreFolderAssignments(
  database: Database,
  assignments: readonly FolderAssignment[],
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const existingFolders = await transaction.select({ id: folders.id }).from(folders);
    for (const [previousId, group] of groupByKey(assignments, (piece) => piece.folderId)) {
      const folderId = existingFolders.some(({ id }) => id === previousId) ? previousId : null;
      await writePieceFields(transaction, getPieceIds(group), { folderId });
    }
    await reindexPieces(transaction, getPieceIds(assignments));
  });
}

/** Writes `fields` to each of `pieceIds`. It does not reindex. */
export async function writePieceFields(
  transaction: Executor,
  pieceIds: readonly string[],
  fields: Partial<PieceFields>,
): Promise<void> {
  await transaction
    .update(pieces)
    .set({ ...fields, updatedAt: getNextUpdatedAt(pieces) })
    .where(isOneOf(pieces.id, pieceIds));
}
