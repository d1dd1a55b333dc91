import { count, desc, min } from 'drizzle-orm';
import type { AnySQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Database, Executor } from '@/lib/database/database';
import { layerIndex, pieceIndex } from '@/lib/database/schema';
import { PIECE_STATUS_LABELS, PIECE_STATUSES, STAGE_LABELS, STAGES } from '@/lib/domain/stages';

import type { FilterGroup } from './piece-criteria';

export interface FilterOption {
  value: string;
  label: string;
}

export type FilterOptions = Record<FilterGroup, FilterOption[]>;

type TextColumn = AnySQLiteColumn<{ data: string }>;

/** Returns the values of each filter group. Names in use are ordered by frequency. */
export function listFilterOptions(database: Database): Promise<FilterOptions> {
  return database.runQuery(async (executor) => ({
    status: PIECE_STATUSES.map((value) => ({ value, label: PIECE_STATUS_LABELS[value] })),
    stage: STAGES.map((value) => ({ value, label: STAGE_LABELS[value] })),
    form: await readNames(executor, pieceIndex.formKey, pieceIndex.formName),
    clay: await readNames(executor, pieceIndex.clayKey, pieceIndex.clayName),
    material: await readNames(executor, layerIndex.materialKey, layerIndex.materialName),
  }));
}

async function readNames(
  executor: Executor,
  keyColumn: TextColumn,
  nameColumn: TextColumn,
): Promise<FilterOption[]> {
  // Among the spellings of one key, `min` prefers a capitalized one.
  const rows = await executor
    .select({ value: keyColumn, label: min(nameColumn) })
    .from(keyColumn.table)
    .groupBy(keyColumn)
    .orderBy(desc(count()), keyColumn);
  return rows.flatMap(({ value, label }) => (value && label ? [{ value, label }] : []));
}
