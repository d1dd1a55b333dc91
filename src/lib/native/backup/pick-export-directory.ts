import { Directory, File } from 'expo-file-system';

import type { PickedDirectory } from '@/lib/services/backup-services';

import { nativeFileStore } from '../native-file-store';

// The codes of Android and iOS, respectively.
const CANCELLATION_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

export async function pickExportDirectory(): Promise<PickedDirectory | null> {
  try {
    return wrapDirectory(await Directory.pickDirectoryAsync());
  } catch (error) {
    if (error instanceof Object && 'code' in error && CANCELLATION_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

function wrapDirectory(directory: Directory): PickedDirectory {
  let copy: File | undefined;
  return {
    saveCopy: async (sourcePath) => {
      const source = new File(nativeFileStore.resolveUri(sourcePath));
      const previousUris = new Set(directory.list().map((entry) => entry.uri));
      try {
        await source.copy(directory);
      } finally {
        copy = findCreatedFile(directory, previousUris, source.name);
      }
      return copy?.size ?? null;
    },
    deleteCopy: async () => copy?.delete(),
  };
}

/** `copy` does not return its result, and an Android provider's URI may omit the file's name. */
function findCreatedFile(
  directory: Directory,
  previousUris: Set<string>,
  name: string,
): File | undefined {
  const newFiles = directory
    .list()
    .filter((entry) => entry instanceof File)
    .filter((file) => !previousUris.has(file.uri));
  return newFiles.length === 1 ? newFiles[0] : newFiles.find((file) => file.name === name);
}
