import { getMediaPath, MEDIA_DIRECTORY } from '@/lib/media/media-paths';
import type { FileEntry, StoragePath } from '@/lib/services/file-store';

import { beginStep, TEMPORARY_DIRECTORY, type BackupTask } from '../backup-task';
import { findSizeMismatch, pollFileSize, readFileSizes, sumSizes } from '../file-sizes';
import {
  CSV_FILE_NAME,
  DATA_FILE_NAME,
  getArchiveName,
  validateDataFileSize,
  validateEntryCount,
} from '../format/archive-layout';
import { buildBackupData, listArchivedMediaFiles } from '../format/backup-data';
import type { BackupData } from '../format/backup-schema';
import { countContents, type ContentCounts } from '../format/content-counts';
import { requireFreeSpace, runGuardedWrite } from '../guarded-write';
import { readRecords } from '../read-records';
import { summarizeMedia, type MediaSummary } from '../record-names';
import { buildPiecesCsv } from './pieces-csv';

export const EXPORT_DIRECTORY = `${TEMPORARY_DIRECTORY}/export`;

export interface BackupArchive {
  path: StoragePath;
  name: string;
  sizeBytes: number;
  exportedAt: string;
  contents: ContentCounts;
  missingMedia: MediaSummary;
}

interface SourceFile extends FileEntry {
  path: StoragePath;
}

interface ArchiveSources extends Pick<BackupArchive, 'exportedAt' | 'contents' | 'missingMedia'> {
  files: SourceFile[];
}

/** Writes a verified archive of the notebook in `EXPORT_DIRECTORY`, in place of the previous one. */
export async function createBackupArchive(task: BackupTask): Promise<BackupArchive> {
  beginStep(task, 'read');
  await task.fileStore.deleteDirectory(EXPORT_DIRECTORY);
  const { files, ...summary } = await prepareSources(task);

  const name = getArchiveName(summary.exportedAt);
  const path: StoragePath = `${EXPORT_DIRECTORY}/${name}`;
  const sizeBytes = await runGuardedWrite(
    task,
    { sizeBytes: sumSizes(files), failureCode: 'export_failed' },
    async () => {
      await packArchive(task, path, files);
      return verifyArchive(task, path, files);
    },
  );
  return { ...summary, path, name, sizeBytes };
}

/** Writes data.json and pieces.csv. It returns no records, so their memory is free during packing. */
async function prepareSources(task: BackupTask): Promise<ArchiveSources> {
  const data = await readBackupData(task);
  const dataFile = buildTextFile(DATA_FILE_NAME, JSON.stringify(data));
  const textFiles = [dataFile, buildTextFile(CSV_FILE_NAME, buildPiecesCsv(data))];
  const textSources = textFiles.map(({ source }) => source);
  const mediaSources = listArchivedMediaFiles(data).map((file) => ({
    ...file,
    path: getMediaPath(file.name),
  }));
  const files = [...textSources, ...mediaSources];
  validateDataFileSize(dataFile.source.sizeBytes);
  validateEntryCount(files.length);

  // The text files are on disk twice: as sources and as entries.
  const sizeBytes = sumSizes(files) + sumSizes(textSources);
  await requireFreeSpace(task.fileStore, sizeBytes);
  await runGuardedWrite(task, { sizeBytes, failureCode: 'export_failed' }, async () => {
    for (const { source, text } of textFiles) await task.fileStore.writeText(source.path, text);
  });

  const { exportedAt, missingMediaIds } = data.manifest;
  const missingMedia = summarizeMedia(data, missingMediaIds);
  return { files, exportedAt, contents: countContents(data), missingMedia };
}

async function readBackupData({ database, fileStore }: BackupTask): Promise<BackupData> {
  const records = await database.runTransaction(readRecords);
  const sizes = await readFileSizes(fileStore, MEDIA_DIRECTORY);
  const missingMediaIds = records.media
    .filter((row) => sizes.get(row.fileName) !== row.sizeBytes)
    .map((row) => row.id);
  return buildBackupData(records, missingMediaIds);
}

function buildTextFile(name: string, text: string): { source: SourceFile; text: string } {
  const sizeBytes = new TextEncoder().encode(text).length;
  return { source: { name, path: `${EXPORT_DIRECTORY}/${name}`, sizeBytes }, text };
}

async function packArchive(
  task: BackupTask,
  archivePath: StoragePath,
  files: SourceFile[],
): Promise<void> {
  const { fileStore, archiver, signal, onProgress } = task;
  beginStep(task, 'pack');
  const totalBytes = sumSizes(files);
  const sourcePaths = files.map((file) => file.path);
  await pollFileSize(
    fileStore,
    archivePath,
    (sizeBytes) => onProgress('pack', Math.min(sizeBytes / totalBytes, 1)),
    () => archiver.createArchive(sourcePaths, archivePath, signal),
  );
}

/** Returns the archive's size. iOS reports success even if it skipped or truncated an entry. */
async function verifyArchive(
  task: BackupTask,
  archivePath: StoragePath,
  expectedFiles: FileEntry[],
): Promise<number> {
  beginStep(task, 'verify');
  const entries = await task.archiver.listEntries(archivePath);
  const entrySizes = new Map(entries.map((entry) => [entry.path, entry.sizeBytes]));
  const mismatch = findSizeMismatch(expectedFiles, entrySizes);
  if (mismatch) throw new Error(`archive entry ${mismatch}`);
  if (entries.length !== expectedFiles.length) {
    throw new Error(`archive has ${entries.length} entries, expected ${expectedFiles.length}`);
  }

  const sizeBytes = (await task.fileStore.getFileSize(archivePath)) ?? 0;
  if (sizeBytes < sumSizes(entries)) {
    throw new Error(`archive has ${sizeBytes} bytes, expected at least ${sumSizes(entries)}`);
  }
  return sizeBytes;
}
