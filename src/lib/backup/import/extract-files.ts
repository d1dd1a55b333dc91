import type { FileEntry, StoragePath } from '@/lib/services/file-store';

import { beginStep, type BackupTask } from '../backup-task';
import { sumSizes } from '../file-sizes';
import { CSV_FILE_NAME, DATA_FILE_NAME } from '../format/archive-layout';
import { requireFreeSpace, runGuardedWrite } from '../guarded-write';
import { ARCHIVE_PATH, OUTPUT_DIRECTORY } from './import-paths';
import type { ArchiveIndex } from './inspect-archive';

export interface ExtractedFile extends FileEntry {
  entryPath: string;
  outputPath: StoragePath;
}

export async function extractDataFile(
  task: BackupTask,
  index: ArchiveIndex,
): Promise<ExtractedFile> {
  const { archiver, signal } = task;
  const file = locateFile(task, index, { name: DATA_FILE_NAME, sizeBytes: index.dataFileBytes });
  await runExtraction(task, [file], () =>
    archiver.extractEntries(ARCHIVE_PATH, OUTPUT_DIRECTORY, {
      entryPaths: [file.entryPath],
      signal,
    }),
  );
  return file;
}

/** The archive must have an entry for each of `mediaFiles`. */
export async function extractMediaFiles(
  task: BackupTask,
  index: ArchiveIndex,
  mediaFiles: FileEntry[],
): Promise<ExtractedFile[]> {
  beginStep(task, 'extract');
  if (mediaFiles.length === 0) return [];
  const files = mediaFiles.map((file) => locateFile(task, index, file));

  const extractEntries = (entryPaths?: string[]): Promise<void> =>
    task.archiver.extractEntries(ARCHIVE_PATH, OUTPUT_DIRECTORY, {
      entryPaths,
      signal: task.signal,
      onProgress: (fraction) => task.onProgress('extract', fraction),
    });
  const extractByName = (): Promise<void> => extractEntries(files.map((file) => file.entryPath));

  // The native archiver takes quadratic time to select entries by name. Extracting every entry is
  // linear, but it also fails on entries that import ignores: pieces.csv, or a directory named "/".
  await runExtraction(task, files, () =>
    canExtractAll(index, files.length) ? extractEntries().catch(extractByName) : extractByName(),
  );
  return files;
}

/** Returns false if the archive has an extra file, or a pieces.csv that is larger than data.json. */
function canExtractAll(
  { sizes, entryCount, dataFileBytes }: ArchiveIndex,
  mediaFileCount: number,
): boolean {
  const textFileCount = sizes.has(CSV_FILE_NAME) ? 2 : 1;
  const csvFileBytes = sizes.get(CSV_FILE_NAME) ?? 0;
  return entryCount === textFileCount + mediaFileCount && csvFileBytes <= dataFileBytes;
}

function locateFile(
  { archiver }: BackupTask,
  { prefix }: ArchiveIndex,
  file: FileEntry,
): ExtractedFile {
  const entryPath = prefix + file.name;
  return { ...file, entryPath, outputPath: archiver.getOutputPath(OUTPUT_DIRECTORY, entryPath) };
}

/** Checks that `files` fit, runs `writeFiles`, and checks the size of each result. */
async function runExtraction(
  task: BackupTask,
  files: ExtractedFile[],
  writeFiles: () => Promise<void>,
): Promise<void> {
  const totalBytes = sumSizes(files);
  await requireFreeSpace(task.fileStore, totalBytes);
  await runGuardedWrite(task, { sizeBytes: totalBytes, failureCode: 'damaged' }, async () => {
    await writeFiles();
    // iOS can report success after an incomplete extraction.
    for (const { name, outputPath, sizeBytes } of files) {
      const extractedBytes = await task.fileStore.getFileSize(outputPath);
      if (extractedBytes !== sizeBytes) {
        throw new Error(
          `extracted file ${name} has ${extractedBytes} bytes, expected ${sizeBytes}`,
        );
      }
    }
  });
}
