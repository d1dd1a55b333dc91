import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { PickedDirectory, PickedFile } from '@/lib/services/backup-services';
import type { FileStore } from '@/lib/services/file-store';

/** Returns `filePath` as Android's picker does: the user's own file, which the importer copies. */
export function createPickedFile(filePath: string): PickedFile {
  const sizeBytes = fs.statSync(filePath, { throwIfNoEntry: false })?.size ?? null;
  return { uri: pathToFileURL(filePath).href, sizeBytes, isTemporaryCopy: false };
}

export function createPickedDirectory(fileStore: FileStore, directory: string): PickedDirectory {
  let copyPath: string | undefined;
  return {
    saveCopy: async (source) => {
      copyPath = path.join(directory, path.basename(source));
      fs.copyFileSync(fileURLToPath(fileStore.resolveUri(source)), copyPath);
      return fs.statSync(copyPath).size;
    },
    deleteCopy: async () => {
      if (copyPath) fs.rmSync(copyPath, { force: true });
    },
  };
}
