import { and, inArray, isNull } from 'drizzle-orm';

import type { Executor } from '@/lib/database/database';
import { decorationLayers, pieceIndex, pieces } from '@/lib/database/schema';
import { reindexPieces } from '@/lib/piece-index/reindex-pieces';

import { findChoicesByName, type LibraryReference } from './choices';
import type { MaterialRole } from './library-sql';
import { listLinkedPieceIds } from './linked-pieces';
import { readNameKeys, selectTypedLayers, type NameKeys } from './usage';

/**
 * Gives the new name of `reference` to the pieces that use it. A piece on which one of `previousKeys`
 * was typed is linked, so that it stays in Results. Its `updatedAt` is unchanged, so that linking
 * never overrides an edit in a backup merge. Call it after the record is reindexed.
 */
export async function propagateRename(
  transaction: Executor,
  reference: LibraryReference,
  previousKeys: NameKeys,
): Promise<void> {
  const { kind, id } = reference;
  const currentKeys = await readNameKeys(transaction, id);

  /** Returns the previous keys that no record has now, if the record still suits `role`. */
  async function listUnmatchedKeys(role: MaterialRole): Promise<string[]> {
    if (currentKeys[role].length === 0) return [];
    const keys: string[] = [];
    for (const key of previousKeys[role]) {
      const matches = await findChoicesByName(transaction, role, key);
      if (matches.length === 0) keys.push(key);
    }
    return keys;
  }

  const layerIds = selectTypedLayers('layerId', await listUnmatchedKeys('layer'));
  const layerLink = kind === 'material' ? { materialId: id } : { recipeId: id };
  await transaction
    .update(decorationLayers)
    .set({ ...layerLink, materialText: null })
    .where(inArray(decorationLayers.id, layerIds));
  const clayKeys = await listUnmatchedKeys('clay');
  const pieceIds = transaction
    .select({ id: pieceIndex.pieceId })
    .from(pieceIndex)
    .where(and(inArray(pieceIndex.clayKey, clayKeys), isNull(pieceIndex.clayBodyId)));
  await transaction
    .update(pieces)
    .set({ clayBodyId: id, clayBodyText: null })
    .where(inArray(pieces.id, pieceIds));
  await reindexPieces(transaction, await listLinkedPieceIds(transaction, reference));
}
