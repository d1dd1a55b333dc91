import { and, eq, ne } from 'drizzle-orm';

import type { Executor } from '@/lib/database/database';
import { pieces, type Piece } from '@/lib/database/schema';
import { formatCount } from '@/lib/text/format-text';

/**
 * What a copy does when a target has a different value: 'abort' writes nothing to any target,
 * 'overwrite' replaces the value, and 'skip' keeps it.
 */
export type ConflictPolicy = 'abort' | 'overwrite' | 'skip';

export interface BatchConflict {
  status: 'conflict';
  pieceCount: number;
  fieldLabels: string[];
}

/** `changes` has one entry for each piece that was written, with what an undo needs. */
export type BatchCopyResult<Change> = BatchConflict | { status: 'copied'; changes: Change[] };

/** Returns the other pieces in the batch of `pieceId`, except the abandoned ones. */
export function readBatchTargets(executor: Executor, pieceId: string): Promise<Piece[]> {
  const batchId = executor
    .select({ batchId: pieces.batchId })
    .from(pieces)
    .where(eq(pieces.id, pieceId));
  return executor
    .select()
    .from(pieces)
    .where(
      and(eq(pieces.batchId, batchId), ne(pieces.id, pieceId), ne(pieces.status, 'abandoned')),
    );
}

/** Compares two JSON values by content. Objects must list their keys in the same order. */
export function areValuesEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function describeConflict({ pieceCount, fieldLabels }: BatchConflict): string {
  const fieldList = fieldLabels.join(', ').replace(/, (?=[^,]*$)/, ' and ');
  return `This would change the ${fieldList} of ${formatCount(pieceCount, 'other piece')}.`;
}
