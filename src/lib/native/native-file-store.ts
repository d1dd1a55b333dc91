import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore, StoragePath } from '@/lib/services/file-store';

function resolveUri(path: StoragePath): string {
  const [root, ...segments] = path.split('/');
  const uri = Paths.join(root === 'cache' ? Paths.cache : Paths.document, ...segments);
  // Paths.join does not encode these characters, and Android's URI.create throws on them.
  return uri.replace(/[[\]|^]/g, encodeURIComponent);
}

function getFile(path: StoragePath): File {
  return new File(resolveUri(path));
}

function getDirectory(path: StoragePath): Directory {
  return new Directory(resolveUri(path));
}

function prepareDestination(path: StoragePath): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const nativeFileStore: FileStore = {
  resolveUri,
  getFileSize: async (path) => {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
  listFiles: async (path) => {
    const directory = getDirectory(path);
    const entries = directory.exists ? directory.list() : [];
    return entries
      .filter((entry) => entry instanceof File)
      .map((file) => ({ name: file.name, sizeBytes: file.size }));
  },
  readBytes: async (path) => getFile(path).bytes(),
  writeText: async (path, text) => prepareDestination(path).write(text),
  copyFile: async (sourceUri, destination) =>
    new File(sourceUri).copy(prepareDestination(destination), { overwrite: true }),
  moveFile: async (sourceUri, destination) =>
    new File(sourceUri).move(prepareDestination(destination), { overwrite: true }),
  deleteFile: async (path) => deleteIfExists(getFile(path)),
  deleteTemporaryFile: async (uri) => deleteIfExists(new File(uri)),
  createDirectory: async (path) =>
    getDirectory(path).create({ intermediates: true, idempotent: true }),
  deleteDirectory: async (path) => deleteIfExists(getDirectory(path)),
  getFreeBytes: async () => Paths.availableDiskSpace,
};
