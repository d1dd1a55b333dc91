import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileStore, StoragePath } from '@/lib/services/file-store';

/** A `FileStore` under `rootDirectory`. Its I/O is synchronous, so fake timers do not delay it. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (storagePath: StoragePath): string => path.join(rootDirectory, storagePath);

  function prepareDestination(storagePath: StoragePath): string {
    const destination = resolvePath(storagePath);
    fs.mkdirSync(path.dirname(destination), { recursive: true });
    return destination;
  }

  return {
    resolveUri: (file) => pathToFileURL(resolvePath(file)).href,
    getFileSize: async (file) =>
      fs.statSync(resolvePath(file), { throwIfNoEntry: false })?.size ?? null,
    listFiles: async (directory) => {
      if (!fs.existsSync(resolvePath(directory))) return [];
      return fs
        .readdirSync(resolvePath(directory), { withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map(({ name }) => ({
          name,
          sizeBytes: fs.statSync(resolvePath(`${directory}/${name}`)).size,
        }));
    },
    readBytes: async (file) => fs.readFileSync(resolvePath(file)),
    writeText: async (file, text) => fs.writeFileSync(prepareDestination(file), text),
    copyFile: async (sourceUri, file) =>
      fs.copyFileSync(fileURLToPath(sourceUri), prepareDestination(file)),
    moveFile: async (sourceUri, file) =>
      fs.renameSync(fileURLToPath(sourceUri), prepareDestination(file)),
    deleteFile: async (file) => fs.rmSync(resolvePath(file), { force: true }),
    deleteTemporaryFile: async (uri) => fs.rmSync(fileURLToPath(uri), { force: true }),
    createDirectory: async (directory) => {
      fs.mkdirSync(resolvePath(directory), { recursive: true });
    },
    deleteDirectory: async (directory) =>
      fs.rmSync(resolvePath(directory), { recursive: true, force: true }),
    getFreeBytes: async () => {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
  };
}
