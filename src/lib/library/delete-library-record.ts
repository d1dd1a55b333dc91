import { eq } from 'drizzle-orm';

import type { Executor } from '@/lib/database/database';
import { decorationLayers, LIBRARY_TABLES, pieces, type LibraryKind } from '@/lib/database/schema';
import { reindexLibraryRecords } from '@/lib/library-index/reindex-library';
import { deleteOwnerMedia } from '@/lib/media/delete-media';
import { deletePendingFiles, type MediaStorage } from '@/lib/media/pending-file-deletions';
import { reindexPieces } from '@/lib/piece-index/reindex-pieces';

import { findChoiceById } from './choices';
import { isLayerLinkedTo, listLinkedPieceIds } from './linked-pieces';

/** Deletes a record, if it exists, with its media. The pieces that use it keep its name as text. */
export async function deleteLibraryRecord(
  storage: MediaStorage,
  kind: LibraryKind,
  id: string,
): Promise<void> {
  const table = LIBRARY_TABLES[kind];
  await storage.database.runTransaction(async (transaction) => {
    const pieceIds = kind === 'inspiration' ? [] : await unlinkPieces(transaction, id);
    await deleteOwnerMedia(transaction, [id]);
    await transaction.delete(table).where(eq(table.id, id));
    await reindexLibraryRecords(transaction, kind, id);
    await reindexPieces(transaction, pieceIds);
  });
  await deletePendingFiles(storage);
}

/**
 * Replaces each link to the record `id` with its name, and returns the affected piece ids.
 * `updatedAt` is unchanged, so that unlinking never overrides an edit in a backup merge.
 */
async function unlinkPieces(transaction: Executor, id: string): Promise<string[]> {
  const choice = await findChoiceById(transaction, id);
  if (!choice) return [];
  const pieceIds = await listLinkedPieceIds(transaction, choice);
  await transaction
    .update(decorationLayers)
    .set({ materialId: null, recipeId: null, materialText: choice.name })
    .where(isLayerLinkedTo(choice));
  await transaction
    .update(pieces)
    .set({ clayBodyId: null, clayBodyText: choice.name })
    .where(eq(pieces.clayBodyId, id));
  return pieceIds;
}
