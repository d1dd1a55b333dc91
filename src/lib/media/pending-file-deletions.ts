import { Mutex } from 'async-mutex';
import { eq, exists } from 'drizzle-orm';

import { splitIntoChunks } from '@/lib/collections/arrays';
import { isOneOf } from '@/lib/database/conditions';
import type { Database, Executor } from '@/lib/database/database';
import { ROWS_PER_STATEMENT } from '@/lib/database/insert-rows';
import { media, pendingFileDeletions } from '@/lib/database/schema';
import { logError } from '@/lib/errors/log-error';
import type { Notebook } from '@/lib/notebook/notebook-context';

import { getMediaPath, getThumbnailPath } from './media-paths';

export type MediaStorage = Pick<Notebook, 'database' | 'fileStore'>;

// A file that is being added is listed and has no row yet, so cleanup must not run meanwhile.
const fileMutexes = new WeakMap<Database, Mutex>();

function getFileMutex(database: Database): Mutex {
  const mutex = fileMutexes.get(database) ?? new Mutex();
  fileMutexes.set(database, mutex);
  return mutex;
}

/** Lists `fileNames` for `deletePendingFiles`. Call it in the transaction that deletes their rows. */
export async function scheduleFileDeletions(
  transaction: Executor,
  fileNames: readonly string[],
): Promise<void> {
  for (const chunk of splitIntoChunks(fileNames, ROWS_PER_STATEMENT)) {
    await transaction
      .insert(pendingFileDeletions)
      .values(chunk.map((fileName) => ({ fileName })))
      .onConflictDoNothing();
  }
}

/**
 * Deletes each listed file that no media row names, with its thumbnail. It never rejects: after a
 * failure the file stays listed for the next call.
 */
export function deletePendingFiles(storage: MediaStorage): Promise<void> {
  return getFileMutex(storage.database)
    .runExclusive(() => deleteUnreferencedFiles(storage))
    .catch((error) => logError('deletePendingFiles', error));
}

/**
 * Runs `moveFilesAndCommit`, which puts `fileNames` in the media directory and then commits their
 * rows. A file that gets no row is deleted: at once after a failure, at startup after a crash.
 * Calling `deletePendingFiles` inside `moveFilesAndCommit` deadlocks.
 */
export async function writeMediaFiles<Result>(
  storage: MediaStorage,
  fileNames: readonly string[],
  moveFilesAndCommit: () => Promise<Result>,
): Promise<Result> {
  const { database } = storage;
  try {
    return await getFileMutex(database).runExclusive(async () => {
      await database.runTransaction((transaction) => scheduleFileDeletions(transaction, fileNames));
      return moveFilesAndCommit();
    });
  } finally {
    await deletePendingFiles(storage);
  }
}

async function deleteUnreferencedFiles({ database, fileStore }: MediaStorage): Promise<void> {
  const unreferencedFiles = await database.runTransaction(async (transaction) => {
    const referencingRow = transaction
      .select({ id: media.id })
      .from(media)
      .where(eq(media.fileName, pendingFileDeletions.fileName));
    await transaction.delete(pendingFileDeletions).where(exists(referencingRow));
    return transaction.select().from(pendingFileDeletions);
  });

  const deletedFileNames: string[] = [];
  for (const { fileName } of unreferencedFiles) {
    try {
      await fileStore.deleteFile(getMediaPath(fileName));
      await fileStore.deleteFile(getThumbnailPath(fileName));
      deletedFileNames.push(fileName);
    } catch (error) {
      logError(`deleteFile ${fileName}`, error);
    }
  }

  await database.runTransaction((transaction) =>
    transaction
      .delete(pendingFileDeletions)
      .where(isOneOf(pendingFileDeletions.fileName, deletedFileNames)),
  );
}
