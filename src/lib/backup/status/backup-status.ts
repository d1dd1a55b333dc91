import dayjs from 'dayjs';
import { and, gt, lte, or, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import type { Database } from '@/lib/database/database';

import { contentCountsSchema } from '../format/content-counts';
import { BACKUP_TABLES } from '../format/notebook-records';

export const BACKUP_STATUS_STORAGE_KEY = 'backup-status';
const REMINDER_INTERVAL_DAYS = 30;

const lastExportSchema = z.object({
  destination: z.enum(['file', 'share']),
  exportedAt: z.string(),
  sizeBytes: z.number(),
  contents: contentCountsSchema,
  missingFileCount: z.int(),
});
export type LastExport = z.infer<typeof lastExportSchema>;
export type ExportDestination = LastExport['destination'];

export const backupStatusSchema = z.object({
  lastExport: lastExportSchema.optional(),
  /** When an import last left the notebook equal to the imported backup. */
  restoredAt: z.string().optional(),
  reminderDismissedAt: z.string().optional(),
});
export type BackupStatus = z.infer<typeof backupStatusSchema>;

/** Returns true if a change that is in no backup, and the last dismissal, are both 30 days old. */
export async function isReminderDue(database: Database, status: BackupStatus): Promise<boolean> {
  const { lastExport, restoredAt = '', reminderDismissedAt = '' } = status;
  const exportedAt = lastExport?.exportedAt ?? '';
  const backedUpAt = exportedAt > restoredAt ? exportedAt : restoredAt;
  const cutoff = dayjs().subtract(REMINDER_INTERVAL_DAYS, 'day').toISOString();
  if (backedUpAt > cutoff || reminderDismissedAt > cutoff) return false;

  const isOverdue = (column: SQLiteColumn): SQL | undefined =>
    and(gt(column, backedUpAt), lte(column, cutoff));

  return database.runQuery(async (executor) => {
    for (const table of Object.values(BACKUP_TABLES)) {
      const overdueRows = await executor
        .select({ updatedAt: table.updatedAt })
        .from(table)
        .where(or(isOverdue(table.createdAt), isOverdue(table.updatedAt)))
        .limit(1);
      if (overdueRows.length > 0) return true;
    }
    return false;
  });
}
