import { logError } from '@/lib/errors/log-error';
import type { FileEntry, FileStore, StoragePath } from '@/lib/services/file-store';

const POLL_INTERVAL_MS = 250;

/** Sizes in bytes, by file name. */
export type FileSizes = Map<string, number>;

export function sumSizes(files: { sizeBytes: number }[]): number {
  return files.reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0);
}

export async function readFileSizes(
  fileStore: FileStore,
  directory: StoragePath,
): Promise<FileSizes> {
  const files = await fileStore.listFiles(directory);
  return new Map(files.map((file) => [file.name, file.sizeBytes]));
}

/** Describes the first of `expectedFiles` that is absent or has another size; null if none is. */
export function findSizeMismatch(expectedFiles: FileEntry[], sizes: FileSizes): string | null {
  const file = expectedFiles.find(({ name, sizeBytes }) => sizes.get(name) !== sizeBytes);
  if (!file) return null;
  return sizes.has(file.name)
    ? `${file.name} has ${sizes.get(file.name)} bytes, expected ${file.sizeBytes}`
    : `${file.name} is missing`;
}

/** Runs `write`, which has no progress events, and reports the size of `path` meanwhile. */
export async function pollFileSize(
  fileStore: FileStore,
  path: StoragePath,
  onSize: (sizeBytes: number) => void,
  write: () => Promise<void>,
): Promise<void> {
  const timer = setInterval(() => {
    fileStore
      .getFileSize(path)
      .then((sizeBytes) => onSize(sizeBytes ?? 0))
      .catch((error) => logError(`getFileSize ${path}`, error));
  }, POLL_INTERVAL_MS);
  try {
    await write();
  } finally {
    clearInterval(timer);
  }
}
