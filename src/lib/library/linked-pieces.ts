import { eq, type SQL } from 'drizzle-orm';

import type { Executor } from '@/lib/database/database';
import { decorationLayers, pieces } from '@/lib/database/schema';

import type { LibraryReference } from './choices';

/** Matches the layers for which `reference` was picked from the library. */
export function isLayerLinkedTo({ kind, id }: LibraryReference): SQL {
  return eq(kind === 'material' ? decorationLayers.materialId : decorationLayers.recipeId, id);
}

/** Returns the pieces that store the id of `reference`, and therefore show its current name. */
export async function listLinkedPieceIds(
  executor: Executor,
  reference: LibraryReference,
): Promise<string[]> {
  const rows = await executor
    .select({ id: decorationLayers.pieceId })
    .from(decorationLayers)
    .where(isLayerLinkedTo(reference))
    .union(
      executor.select({ id: pieces.id }).from(pieces).where(eq(pieces.clayBodyId, reference.id)),
    );
  return rows.map((row) => row.id);
}
