import { and, eq, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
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
import { isIndexRowOf, matchesRole, type MaterialRole } from './library-sql';
import { isLayerLinkedTo } from './linked-pieces';

/** For each role, the normalized names that refer to a record when they are typed. */
export type NameKeys = Record<MaterialRole, string[]>;

export async function readNameKeys(executor: Executor, id: string): Promise<NameKeys> {
  async function readRoleKeys(role: MaterialRole): Promise<string[]> {
    const rows = await executor
      .select({ nameKey: libraryIndex.nameKey, brandedNameKey: libraryIndex.brandedNameKey })
      .from(libraryIndex)
      .leftJoin(materials, isIndexRowOf('material'))
      .where(and(eq(libraryIndex.recordId, id), matchesRole(role)));
    return rows.flatMap((row) => [row.nameKey, row.brandedNameKey]).filter((key) => key !== null);
  }
  return { clay: await readRoleKeys('clay'), layer: await readRoleKeys('layer') };
}

/** Matches the `pieceIndex` rows of the pieces that use `reference`, picked or typed. */
export function usesRecord(reference: LibraryReference, nameKeys: NameKeys): SQL | undefined {
  const pickedLayers = new QueryBuilder()
    .select({ id: decorationLayers.pieceId })
    .from(decorationLayers)
    .where(isLayerLinkedTo(reference));
  return or(
    usesClay(reference.id, nameKeys.clay),
    inArray(pieceIndex.pieceId, pickedLayers),
    inArray(pieceIndex.pieceId, selectTypedLayers('pieceId', nameKeys.layer)),
  );
}

function usesClay(id: string, nameKeys: string[]): SQL | undefined {
  // A piece has the same `clayKey` for a picked clay as for its typed name, so one index finds both.
  if (nameKeys.length > 0) {
    const isPickedOrTyped = or(eq(pieceIndex.clayBodyId, id), isNull(pieceIndex.clayBodyId));
    return and(inArray(pieceIndex.clayKey, nameKeys), isPickedOrTyped);
  }
  const pickedIds = new QueryBuilder()
    .select({ id: pieces.id })
    .from(pieces)
    .where(eq(pieces.clayBodyId, id));
  return inArray(pieceIndex.pieceId, pickedIds);
}

export async function isUsedAsClay(executor: Executor, id: string): Promise<boolean> {
  const nameKeys = await readNameKeys(executor, id);
  return (await executor.$count(pieceIndex, usesClay(id, nameKeys.clay))) > 0;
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

export function countUsingPieces(database: Database, reference: LibraryReference): Promise<number> {
  return database.runQuery(async (executor) => {
    const nameKeys = await readNameKeys(executor, reference.id);
    return executor.$count(pieceIndex, usesRecord(reference, nameKeys));
  });
}
