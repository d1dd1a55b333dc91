import { and, eq, isNull } from 'drizzle-orm';

import { splitIntoChunks } from '@/lib/collections/arrays';
import { isOneOf } from '@/lib/database/conditions';
import type { Executor } from '@/lib/database/database';
import { ROWS_PER_STATEMENT } from '@/lib/database/insert-rows';
import { STAGE_TABLES } from '@/lib/database/schema';
import { createTimestamps, getNextUpdatedAt } from '@/lib/database/timestamps';
import { getToday, type CalendarDate } from '@/lib/dates/calendar-date';
import type { Stage } from '@/lib/domain/stages';

/** What `fillStageDates` wrote. `pieceIds` omits the pieces that already had a date. */
export interface StageDateWrite {
  stage: Stage;
  pieceIds: string[];
  date: CalendarDate;
  writtenAt: string;
}

/** Sets the date of `stage` to today for each of `pieceIds` that has no date there. */
export async function fillStageDates(
  transaction: Executor,
  pieceIds: readonly string[],
  stage: Stage,
): Promise<StageDateWrite> {
  const table = STAGE_TABLES[stage];
  const timestamps = createTimestamps();
  const date = getToday();
  const datedPieceIds: string[] = [];
  for (const chunk of splitIntoChunks(pieceIds, ROWS_PER_STATEMENT)) {
    const rows = await transaction
      .insert(table)
      .values(chunk.map((pieceId) => ({ pieceId, date, ...timestamps })))
      .onConflictDoUpdate({
        target: table.pieceId,
        set: { date, updatedAt: getNextUpdatedAt(table) },
        setWhere: isNull(table.date),
      })
      .returning({ pieceId: table.pieceId });
    datedPieceIds.push(...rows.map((row) => row.pieceId));
  }
  return { stage, pieceIds: datedPieceIds, date, writtenAt: timestamps.createdAt };
}

/** Reverts `fillStageDates`. It keeps a date that was changed since, and every other field. */
export async function revertStageDates(
  transaction: Executor,
  { stage, pieceIds, date, writtenAt }: StageDateWrite,
): Promise<void> {
  const table = STAGE_TABLES[stage];
  const hasWrittenDate = and(isOneOf(table.pieceId, pieceIds), eq(table.date, date));
  const isUneditedInsert = and(eq(table.createdAt, writtenAt), eq(table.updatedAt, writtenAt));

  // An empty record would be newer than, and so replace, a filled one in a backup merge.
  await transaction.delete(table).where(and(hasWrittenDate, isUneditedInsert));
  await transaction
    .update(table)
    .set({ date: null, updatedAt: getNextUpdatedAt(table) })
    .where(hasWrittenDate);
}
