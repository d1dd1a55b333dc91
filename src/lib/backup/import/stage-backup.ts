import type { PickedFile } from '@/lib/services/backup-services';

import { BackupError } from '../backup-error';
import type { BackupTask } from '../backup-task';
import { findSizeMismatch, pollFileSize } from '../file-sizes';
import { listArchivedMediaFiles, parseBackupData } from '../format/backup-data';
import type { BackupData } from '../format/backup-schema';
import { requireFreeSpace, runGuardedWrite } from '../guarded-write';
import { extractDataFile, extractMediaFiles, type ExtractedFile } from './extract-files';
import { ARCHIVE_PATH, IMPORT_DIRECTORY } from './import-paths';
import { inspectArchive } from './inspect-archive';

/** A validated backup whose media files are extracted. */
export interface StagedBackup {
  data: BackupData;
  dataFileBytes: number;
  mediaFiles: ExtractedFile[];
}

/** Extracts and validates `file` in `IMPORT_DIRECTORY`. It does not access the notebook. */
export async function stageBackup(task: BackupTask, file: PickedFile): Promise<StagedBackup> {
  const { fileStore, archiver } = task;
  // Not `beginStep`: even after a cancellation, the picker's copy must move in to be deleted.
  task.onProgress('open', 0);
  await fileStore.deleteDirectory(IMPORT_DIRECTORY);
  if (file.isTemporaryCopy) await fileStore.moveFile(file.uri, ARCHIVE_PATH);
  else await copyPickedFile(task, file);

  const index = await inspectArchive(archiver, ARCHIVE_PATH);
  const dataFile = await extractDataFile(task, index);
  const data = parseBackupData(await fileStore.readBytes(dataFile.outputPath));

  const expectedFiles = listArchivedMediaFiles(data);
  const mismatch = findSizeMismatch(expectedFiles, index.sizes);
  if (mismatch) throw new BackupError('damaged', `archive entry ${mismatch}`);

  const mediaFiles = await extractMediaFiles(task, index, expectedFiles);
  await fileStore.deleteFile(ARCHIVE_PATH);
  return { data, dataFileBytes: dataFile.sizeBytes, mediaFiles };
}

/** The archiver cannot read a `content://` URI, so it needs a copy. */
async function copyPickedFile(task: BackupTask, file: PickedFile): Promise<void> {
  const { fileStore, onProgress } = task;
  const expectedBytes = file.sizeBytes ?? 0;
  // The copy and its extracted contents exist together.
  const sizeBytes = 2 * expectedBytes;
  await requireFreeSpace(fileStore, sizeBytes);
  await runGuardedWrite(task, { sizeBytes, failureCode: 'unreadable_file' }, async () => {
    await pollFileSize(
      fileStore,
      ARCHIVE_PATH,
      (copiedBytes) => onProgress('open', expectedBytes > 0 ? copiedBytes / expectedBytes : 0),
      () => fileStore.copyFile(file.uri, ARCHIVE_PATH),
    );
    // Android reports success and copies nothing if the file's provider streams it through a pipe.
    const copiedBytes = (await fileStore.getFileSize(ARCHIVE_PATH)) ?? 0;
    if (copiedBytes < expectedBytes) {
      throw new Error(`copy has ${copiedBytes} bytes, expected ${expectedBytes}`);
    }
  });
}
