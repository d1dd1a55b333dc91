import { eq, type SQL } from 'drizzle-orm';

import { isOneOf } from '@/lib/database/conditions';
import type { Executor } from '@/lib/database/database';
import { media } from '@/lib/database/schema';

import {
  deletePendingFiles,
  scheduleFileDeletions,
  type MediaStorage,
} from './pending-file-deletions';

/** Deletes the row of `mediaId`, then its file and thumbnail. */
export async function deleteMedia(storage: MediaStorage, mediaId: string): Promise<void> {
  await storage.database.runTransaction((transaction) =>
    deleteMediaRows(transaction, eq(media.id, mediaId)),
  );
  await deletePendingFiles(storage);
}

/** Deletes the media rows of `ownerIds`. Call `deletePendingFiles` after `transaction` commits. */
export function deleteOwnerMedia(
  transaction: Executor,
  ownerIds: readonly string[],
): Promise<void> {
  return deleteMediaRows(transaction, isOneOf(media.ownerId, ownerIds));
}

async function deleteMediaRows(transaction: Executor, condition: SQL): Promise<void> {
  const deletedRows = await transaction
    .delete(media)
    .where(condition)
    .returning({ fileName: media.fileName });
  await scheduleFileDeletions(
    transaction,
    deletedRows.map((row) => row.fileName),
  );
}
