import { eq } from 'drizzle-orm';

import { groupByKey } from '@/lib/collections/arrays';
import { isOneOf } from '@/lib/database/conditions';
import type { Database, Executor } from '@/lib/database/database';
import { folders, pieces, type Piece } from '@/lib/database/schema';
import { getNextUpdatedAt } from '@/lib/database/timestamps';
import { reindexPieces } from '@/lib/piece-index/reindex-pieces';

import type { PieceFields } from './create-pieces';

export type FolderAssignment = Pick<Piece, 'id' | 'folderId'>;

/** Writes nothing if no field changes, so that a backup merge does not treat the piece as newer. */
export function updatePiece(
  database: Database,
  pieceId: string,
  fields: Partial<PieceFields>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const [piece] = await transaction.select().from(pieces).where(eq(pieces.id, pieceId));
    const storedFields: Record<string, unknown> = { ...piece };
    const hasChange = Object.entries(fields).some(([name, value]) => value !== storedFields[name]);
    if (hasChange) await writeFields(transaction, [pieceId], fields);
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
    const changedIds = changedAssignments.map((piece) => piece.id);
    await writeFields(transaction, changedIds, { folderId });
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
      const pieceIds = group.map((piece) => piece.id);
      await writeFields(transaction, pieceIds, { folderId });
    }
  });
}

async function writeFields(
  transaction: Executor,
  pieceIds: readonly string[],
  fields: Partial<PieceFields>,
): Promise<void> {
  await transaction
    .update(pieces)
    .set({ ...fields, updatedAt: getNextUpdatedAt(pieces) })
    .where(isOneOf(pieces.id, pieceIds));
  await reindexPieces(transaction, pieceIds);
}
