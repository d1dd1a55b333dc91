import type { PickedFile } from '@/lib/services/backup-services';
import type { FileEntry, StoragePath } from '@/lib/services/file-store';

import { BackupError } from '../backup-error';
import { beginStep, TEMPORARY_DIRECTORY, type BackupTask } from '../backup-task';
import { findSizeMismatch, pollFileSize, readFileSizes, sumSizes } from '../file-sizes';
import { CSV_FILE_NAME, DATA_FILE_NAME } from '../format/archive-layout';
import { listArchivedMediaFiles, parseBackupData } from '../format/backup-data';
import type { BackupData } from '../format/backup-schema';
import { requireFreeSpace, runGuardedWrite } from '../guarded-write';
import { inspectArchive, type ArchiveIndex } from './inspect-archive';

export const IMPORT_DIRECTORY = `${TEMPORARY_DIRECTORY}/import`;
const ARCHIVE_PATH = `${IMPORT_DIRECTORY}/backup.zip`;
const OUTPUT_DIRECTORY = `${IMPORT_DIRECTORY}/contents`;

/** The native archiver compares every entry with every selected name, which is slow above this. */
export const MAX_FAST_SELECTION_SIZE = 1000;

/** A validated backup whose media files are extracted. */
export interface StagedBackup {
  data: BackupData;
  dataFileBytes: number;
  /** The directory that holds `mediaFiles`. */
  directory: StoragePath;
  mediaFiles: FileEntry[];
}

/** Extracts and validates `file` in `IMPORT_DIRECTORY`. It does not access the notebook. */
export async function stageBackup(task: BackupTask, file: PickedFile): Promise<StagedBackup> {
  const { fileStore, archiver } = task;
  task.onProgress('open', 0);
  await fileStore.deleteDirectory(IMPORT_DIRECTORY);
  if (file.isTemporaryCopy) await fileStore.moveFile(file.uri, ARCHIVE_PATH);
  else await copyPickedFile(task, file);

  const index = await inspectArchive(archiver, ARCHIVE_PATH);
  const { dataFileBytes } = index;
  const directory = getExtractedDirectory(index);
  await extractFiles(task, index, [{ name: DATA_FILE_NAME, sizeBytes: dataFileBytes }]);
  const data = parseBackupData(await fileStore.readBytes(`${directory}/${DATA_FILE_NAME}`));

  const mediaFiles = listArchivedMediaFiles(data);
  const mismatch = findSizeMismatch(mediaFiles, index.sizes);
  if (mismatch) throw new BackupError('damaged', `archive entry ${mismatch}`);

  beginStep(task, 'extract');
  await extractFiles(task, index, selectFiles(index, mediaFiles), (fraction) =>
    task.onProgress('extract', fraction),
  );
  await fileStore.deleteFile(ARCHIVE_PATH);
  return { data, dataFileBytes, directory, mediaFiles };
}

/** The archiver cannot read a `content://` URI, so it needs a copy. */
async function copyPickedFile(task: BackupTask, file: PickedFile): Promise<void> {
  const { fileStore, onProgress } = task;
  // The copy and its extracted contents exist together.
  const sizeBytes = 2 * (file.sizeBytes ?? 0);
  await requireFreeSpace(fileStore, sizeBytes);
  await runGuardedWrite(task, { sizeBytes, failureCode: 'unreadable_file' }, () =>
    pollFileSize(
      fileStore,
      ARCHIVE_PATH,
      (copiedBytes) => onProgress('open', file.sizeBytes ? copiedBytes / file.sizeBytes : 0),
      () => fileStore.copyFile(file.uri, ARCHIVE_PATH),
    ),
  );
}

function getExtractedDirectory({ prefix }: ArchiveIndex): StoragePath {
  return prefix === '' ? OUTPUT_DIRECTORY : `${OUTPUT_DIRECTORY}/${prefix.slice(0, -1)}`;
}

/** Adds the text files to a large selection, so that it covers an archive with no extra files. */
function selectFiles({ sizes }: ArchiveIndex, mediaFiles: FileEntry[]): FileEntry[] {
  if (mediaFiles.length <= MAX_FAST_SELECTION_SIZE) return mediaFiles;
  const textFiles = [...sizes]
    .filter(([name]) => name === DATA_FILE_NAME || name === CSV_FILE_NAME)
    .map(([name, sizeBytes]) => ({ name, sizeBytes }));
  return [...textFiles, ...mediaFiles];
}

async function extractFiles(
  task: BackupTask,
  index: ArchiveIndex,
  files: FileEntry[],
  onProgress?: (fraction: number) => void,
): Promise<void> {
  if (files.length === 0) return;
  const { fileStore, archiver, signal } = task;
  const sizeBytes = sumSizes(files);
  await requireFreeSpace(fileStore, sizeBytes);

  const isWholeArchive = files.length === index.entryCount;
  const entryPaths = isWholeArchive ? undefined : files.map((file) => index.prefix + file.name);
  await runGuardedWrite(task, { sizeBytes, failureCode: 'damaged' }, async () => {
    await archiver.extractEntries(ARCHIVE_PATH, OUTPUT_DIRECTORY, {
      entryPaths,
      signal,
      onProgress,
    });
    // iOS can report success after an incomplete extraction.
    const extractedSizes = await readFileSizes(fileStore, getExtractedDirectory(index));
    const mismatch = findSizeMismatch(files, extractedSizes);
    if (mismatch) throw new Error(`extracted file ${mismatch}`);
  });
}
