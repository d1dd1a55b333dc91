import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { splitIntoChunks } from '@/lib/collections/arrays';
import { isOneOf } from '@/lib/database/conditions';
import type { Executor } from '@/lib/database/database';
import { ROWS_PER_STATEMENT } from '@/lib/database/insert-rows';
import { layerIndex } from '@/lib/database/schema';
import { reindexLibrary } from '@/lib/library-index/reindex-library';
import { reindexAllPieces } from '@/lib/piece-index/reindex-pieces';

import { throwIfCanceled, type BackupTask } from '../backup-task';
import type { RecordChanges } from './record-changes';
import {
  BACKUP_TABLES,
  countRecords,
  ENTITY_NAMES,
  getRecordKey,
  type EntityName,
  type NotebookRecord,
} from '../format/notebook-records';

/** Applies `changes` with their timestamps as given, then rebuilds the derived tables. */
export async function writeChanges(
  transaction: Executor,
  { added, updated, removed }: RecordChanges,
  { signal, onProgress }: BackupTask,
): Promise<void> {
  const upsertCount = countRecords(added) + countRecords(updated);
  if (upsertCount === 0 && countRecords(removed) === 0) return;

  let writtenCount = 0;
  for (const name of ENTITY_NAMES) {
    for (const rows of splitIntoChunks([...added[name], ...updated[name]], ROWS_PER_STATEMENT)) {
      throwIfCanceled(signal);
      await upsertRows(transaction, name, rows);
      writtenCount += rows.length;
      onProgress('commit', writtenCount / upsertCount);
    }
  }

  // After the upserts, no remaining record references a removed one, so no delete cascades to it.
  for (const name of ENTITY_NAMES) {
    const keys = removed[name].map(getRecordKey);
    await transaction.delete(BACKUP_TABLES[name]).where(isOneOf(getKeyColumn(name), keys));
  }

  // Reindexing clears these rows by piece, and a backup may assign a layer to another piece.
  await transaction.delete(layerIndex);
  await reindexLibrary(transaction);
  await reindexAllPieces(transaction);
}

function getKeyColumn(name: EntityName): SQLiteColumn {
  const table = BACKUP_TABLES[name];
  return 'id' in table ? table.id : table.pieceId;
}

/** `INSERT OR REPLACE` would delete a row first, and cascade to its children. */
async function upsertRows(
  transaction: Executor,
  name: EntityName,
  rows: NotebookRecord[],
): Promise<void> {
  const table: SQLiteTable = BACKUP_TABLES[name];
  const keyColumn = getKeyColumn(name);
  const assignments = Object.entries(getTableColumns(table))
    .filter(([, column]) => column !== keyColumn)
    .map(([field, column]) => [field, sql`excluded.${sql.identifier(column.name)}`] as const);
  await transaction
    .insert(table)
    .values(rows)
    .onConflictDoUpdate({ target: keyColumn, set: Object.fromEntries(assignments) });
}
