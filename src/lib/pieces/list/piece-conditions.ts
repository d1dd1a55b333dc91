import { and, eq, exists, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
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
  // The unary plus makes SQLite test the piece's few layers, instead of seeking every key.
  const hasMaterial = isOneOf(sql`+${layerIndex.materialKey}`, materialKeys);
  return exists(
    new QueryBuilder()
      .select({ pieceId: layerIndex.pieceId })
      .from(layerIndex)
      .where(and(eq(layerIndex.pieceId, pieceIndex.pieceId), hasMaterial)),
  );
}
