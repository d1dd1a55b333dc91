import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { splitIntoChunks } from '@/lib/collections/arrays';

import type { Executor } from './database';

/** Keeps a statement on the widest table under SQLite's limit of 32,766 variables. */
export const ROWS_PER_STATEMENT = 500;

/** Inserts any number of `rows`, including none. */
export async function insertRows<Table extends SQLiteTable>(
  transaction: Executor,
  table: Table,
  rows: readonly SQLiteInsertValue<Table>[],
): Promise<void> {
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    await transaction.insert(table).values(chunk);
  }
}
