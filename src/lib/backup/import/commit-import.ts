import { getMediaPath, MEDIA_DIRECTORY } from '@/lib/media/media-paths';
import { scheduleFileDeletions, writeMediaFiles } from '@/lib/media/pending-file-deletions';

import {
  beginStep,
  discardDirectory,
  runExclusively,
  throwIfCanceled,
  type BackupTask,
} from '../backup-task';
import { readFileSizes } from '../file-sizes';
import type { NotebookRecords } from '../format/notebook-records';
import { requireFreeSpace, runGuardedWrite } from '../guarded-write';
import { readRecords } from '../read-records';
import { describeEffects, type ImportEffects } from './import-effects';
import { IMPORT_DIRECTORY } from './import-paths';
import { mergeRecords } from './merge-records';
import type { ImportMode } from './prepare-import';
import { diffRecords } from './record-changes';
import type { StagedBackup } from './stage-backup';
import { writeChanges } from './write-changes';

// Rows and indexes take up to twice the size of their JSON, and the write-ahead log doubles that.
const DATABASE_BYTES_PER_JSON_BYTE = 4;

/**
 * Imports `backup`. New files move in before the one transaction, and removed files are deleted after
 * it, so every committed record has its file at all times. It rejects only if nothing was committed.
 */
export function commitImport(
  task: BackupTask,
  backup: StagedBackup,
  mode: ImportMode,
): Promise<ImportEffects> {
  const sizeBytes = backup.dataFileBytes * DATABASE_BYTES_PER_JSON_BYTE;
  const fileNames = backup.mediaFiles.map((file) => file.name);

  return runExclusively(task, async () => {
    try {
      await requireFreeSpace(task.fileStore, sizeBytes);
      return await writeMediaFiles(task, fileNames, () =>
        runGuardedWrite(task, { sizeBytes, failureCode: 'import_failed' }, async () => {
          await moveMediaFiles(task, backup);
          return commitRecords(task, backup.data, mode);
        }),
      );
    } finally {
      await discardDirectory(task.fileStore, IMPORT_DIRECTORY);
    }
  });
}

/** An intact local file is never replaced, because a move deletes its destination first. */
async function moveMediaFiles(task: BackupTask, backup: StagedBackup): Promise<void> {
  const { fileStore, signal, onProgress } = task;
  beginStep(task, 'move');
  const localSizes = await readFileSizes(fileStore, MEDIA_DIRECTORY);
  const files = backup.mediaFiles.filter((file) => localSizes.get(file.name) !== file.sizeBytes);

  for (const [index, { name, outputPath }] of files.entries()) {
    throwIfCanceled(signal);
    await fileStore.moveFile(fileStore.resolveUri(outputPath), getMediaPath(name));
    onProgress('move', (index + 1) / files.length);
  }
}

function commitRecords(
  task: BackupTask,
  incoming: NotebookRecords,
  mode: ImportMode,
): Promise<ImportEffects> {
  beginStep(task, 'commit');
  return task.database.runTransaction(async (transaction) => {
    // Read again, since the notebook may have changed after the preview.
    const local = await readRecords(transaction);
    const changes = diffRecords(local, mode === 'merge' ? mergeRecords(local, incoming) : incoming);
    await writeChanges(transaction, changes, task);
    const removedFileNames = changes.removed.media.map((row) => row.fileName);
    await scheduleFileDeletions(transaction, removedFileNames);
    throwIfCanceled(task.signal);
    return describeEffects(local, changes);
  });
}
