import { and, eq, inArray, type SQL, type SQLWrapper } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/sqlite-core';

import { containsEveryWord, isOneOf } from '@/lib/database/conditions';
import { layerIndex, pieceIndex } from '@/lib/database/schema';

import type { PieceCriteria } from './piece-criteria';

/** Returns the condition on `pieceIndex` for the criteria, or undefined if every piece matches. */
export function matchesCriteria({
  searchQuery,
  folderId,
  filters,
}: PieceCriteria): SQL | undefined {
  return and(
    folderId === null ? undefined : eq(pieceIndex.folderId, folderId),
    matchesFilter(pieceIndex.status, filters.status),
    matchesFilter(pieceIndex.stage, filters.stage),
    matchesFilter(pieceIndex.formKey, filters.form),
    matchesFilter(pieceIndex.clayKey, filters.clay),
    matchesMaterialFilter(filters.material),
    containsEveryWord(pieceIndex.searchText, searchQuery),
  );
}

function matchesFilter(column: SQLWrapper, values: readonly string[]): SQL | undefined {
  return values.length === 0 ? undefined : isOneOf(column, values);
}

function matchesMaterialFilter(materialKeys: readonly string[]): SQL | undefined {
  if (materialKeys.length === 0) return undefined;
  const pieceIds = new QueryBuilder()
    .select({ pieceId: layerIndex.pieceId })
    .from(layerIndex)
    .where(isOneOf(layerIndex.materialKey, materialKeys));
  return inArray(pieceIndex.pieceId, pieceIds);
}
