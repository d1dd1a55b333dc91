import { logError } from '@/lib/errors/log-error';
import type { BackupServices, PickedDirectory } from '@/lib/services/backup-services';

import { BackupError, NoSpaceError } from '../backup-error';
import {
  beginStep,
  discardDirectory,
  runExclusively,
  throwIfCanceled,
  type BackupTask,
} from '../backup-task';
import { createBackupArchive, EXPORT_DIRECTORY, type BackupArchive } from './create-backup-archive';

/** Saves a verified backup in `directory`. After a failure or a cancellation, no copy remains. */
export function exportToDirectory(
  task: BackupTask,
  directory: PickedDirectory,
): Promise<BackupArchive> {
  return runExclusively(task, async () => {
    try {
      const archive = await createBackupArchive(task);
      await saveArchive(task, archive, directory);
      return archive;
    } finally {
      await discardDirectory(task.fileStore, EXPORT_DIRECTORY);
    }
  });
}

/**
 * Opens the share sheet with a verified backup. The receiver may read the archive after the sheet
 * closes, so it stays until the next export or launch.
 */
export function exportToShareSheet(
  task: BackupTask,
  shareArchive: BackupServices['shareArchive'],
): Promise<BackupArchive> {
  return runExclusively(task, async () => {
    try {
      const archive = await createBackupArchive(task);
      beginStep(task, 'share');
      await shareArchive(archive.path);
      return archive;
    } catch (error) {
      await discardDirectory(task.fileStore, EXPORT_DIRECTORY);
      throw error;
    }
  });
}

async function saveArchive(
  task: BackupTask,
  { path, sizeBytes }: BackupArchive,
  directory: PickedDirectory,
): Promise<void> {
  beginStep(task, 'save');
  // `directory` may be on another volume, so low space explains a failure but cannot predict one.
  const freeBytes = await task.fileStore.getFreeBytes();
  try {
    const savedBytes = await directory.saveCopy(path);
    throwIfCanceled(task.signal);
    if (savedBytes !== sizeBytes) {
      throw new Error(`saved copy has ${savedBytes} bytes, expected ${sizeBytes}`);
    }
  } catch (cause) {
    await directory.deleteCopy().catch((error) => logError('deleteCopy', error));
    throwIfCanceled(task.signal);
    if (freeBytes < sizeBytes) throw new NoSpaceError(sizeBytes, freeBytes, { cause });
    throw new BackupError('save_failed', String(cause), { cause });
  }
}
