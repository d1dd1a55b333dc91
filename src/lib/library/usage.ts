import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/sqlite-core';

import type { Database, Executor } from '@/lib/database/database';
import {
  decorationLayers,
  layerIndex,
  libraryIndex,
  materials,
  pieceIndex,
  pieces,
} from '@/lib/database/schema';

import type { LibraryReference } from './choices';
import { isIndexRowOf, suitsRole, type MaterialRole } from './library-sql';
import { isLayerLinkedTo } from './linked-pieces';

/** For each role, the normalized names that refer to a record when they are typed. */
export type NameKeys = Record<MaterialRole, string[]>;

export async function readNameKeys(executor: Executor, id: string): Promise<NameKeys> {
  async function readRoleKeys(role: MaterialRole): Promise<string[]> {
    const rows = await executor
      .select({ nameKey: libraryIndex.nameKey, brandedNameKey: libraryIndex.brandedNameKey })
      .from(libraryIndex)
      .leftJoin(materials, isIndexRowOf('material'))
      .where(and(eq(libraryIndex.recordId, id), suitsRole(role)));
    return rows.flatMap((row) => [row.nameKey, row.brandedNameKey]).filter((key) => key !== null);
  }
  return { clay: await readRoleKeys('clay'), layer: await readRoleKeys('layer') };
}

/** A subquery for the ids of the pieces that use `reference`, picked or typed. An id can repeat. */
export function selectUsingPieceIds(reference: LibraryReference, nameKeys: NameKeys): SQL {
  const builder = new QueryBuilder();
  const pickedLayers = builder
    .select({ id: decorationLayers.pieceId })
    .from(decorationLayers)
    .where(isLayerLinkedTo(reference));
  const pickedClays = builder
    .select({ id: pieces.id })
    .from(pieces)
    .where(eq(pieces.clayBodyId, reference.id));
  const typedLayers = selectTypedLayers('pieceId', nameKeys.layer);
  const typedClays = selectTypedClayPieceIds(nameKeys.clay);
  // `union` would sort each part, and SQLite then prefers a table scan to the key's index.
  return sql`(
    select * from ${pickedClays} union all select * from ${typedClays}
    union all select * from ${pickedLayers} union all select * from ${typedLayers}
  )`;
}

/** A subquery for `columnName` of the layers on which one of `nameKeys` was typed. */
export function selectTypedLayers(columnName: 'layerId' | 'pieceId', nameKeys: string[]): SQL {
  const query = new QueryBuilder()
    .select({ id: layerIndex[columnName] })
    .from(layerIndex)
    .innerJoin(decorationLayers, eq(decorationLayers.id, layerIndex.layerId))
    .where(
      and(
        inArray(layerIndex.materialKey, nameKeys),
        isNull(sql`coalesce(${decorationLayers.materialId}, ${decorationLayers.recipeId})`),
      ),
    );
  return sql`${query}`;
}

/** A subquery for the ids of the pieces on which one of `nameKeys` was typed as the clay body. */
export function selectTypedClayPieceIds(nameKeys: string[]): SQL {
  const query = new QueryBuilder()
    .select({ id: pieces.id })
    .from(pieceIndex)
    // A cross join fixes the join order, so that SQLite starts from the key.
    .crossJoin(pieces)
    .where(
      and(
        inArray(pieceIndex.clayKey, nameKeys),
        eq(pieces.id, pieceIndex.pieceId),
        isNull(pieces.clayBodyId),
      ),
    );
  return sql`${query}`;
}

export function countUsingPieces(database: Database, reference: LibraryReference): Promise<number> {
  return database.runQuery(async (executor) => {
    const pieceIds = selectUsingPieceIds(reference, await readNameKeys(executor, reference.id));
    return executor.$count(pieces, inArray(pieces.id, pieceIds));
  });
}
