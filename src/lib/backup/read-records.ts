import { sql } from 'drizzle-orm';

import type { Executor } from '@/lib/database/database';

import { BACKUP_TABLES, type NotebookRecords } from './format/notebook-records';

/** Returns every record that a backup covers, in insertion order. */
export async function readRecords(transaction: Executor): Promise<NotebookRecords> {
  const entries = [];
  for (const [name, table] of Object.entries(BACKUP_TABLES)) {
    const rows = await transaction
      .select()
      .from(table)
      .orderBy(sql`rowid`);
    entries.push([name, rows]);
  }
  return Object.fromEntries(entries) as NotebookRecords;
}
