import { createNodeArchiver } from '@dev/fakes/backup/node-archiver';
import { createPickedDirectory } from '@dev/fakes/backup/node-pickers';

import { createTemporaryDirectory } from './temporary-directory';

/** By default the user picks `exportDirectory` for an export, and cancels the file picker. */
export function createTestBackupServices(fileStore) {
  const exportDirectory = createTemporaryDirectory();
  return {
    exportDirectory,
    archiver: createNodeArchiver(fileStore),
    pickBackupFile: jest.fn().mockResolvedValue(null),
    pickExportDirectory: jest.fn(async () => createPickedDirectory(fileStore, exportDirectory)),
    shareArchive: jest.fn().mockResolvedValue(undefined),
  };
}
