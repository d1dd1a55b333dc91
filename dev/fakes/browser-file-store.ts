import { createStore, del, entries, set } from 'idb-keyval';

import type { FileStore, StoragePath } from '@/lib/services/file-store';

/** A `FileStore` in IndexedDB. An existing file resolves to an object URL, which images can load. */
export async function openBrowserFileStore(): Promise<FileStore> {
  const store = createStore('wareboard-files', 'files');
  const files = new Map<StoragePath, { blob: Blob; objectUrl: string }>();
  for (const [path, blob] of await entries<StoragePath, Blob>(store)) {
    files.set(path, { blob, objectUrl: URL.createObjectURL(blob) });
  }

  async function writeBlob(path: StoragePath, blob: Blob): Promise<void> {
    await set(path, blob, store);
    files.set(path, { blob, objectUrl: URL.createObjectURL(blob) });
  }

  async function copyFile(sourceUri: string, destination: StoragePath): Promise<void> {
    await writeBlob(destination, await (await fetch(sourceUri)).blob());
  }

  async function deleteFile(path: StoragePath): Promise<void> {
    await del(path, store);
    files.delete(path);
  }

  function resolveUri(path: StoragePath): string {
    return files.get(path)?.objectUrl ?? `file:///${path}`;
  }

  return {
    resolveUri,
    copyFile,
    deleteFile,
    getFileSize: async (path) => files.get(path)?.blob.size ?? null,
    listFiles: async (directory) =>
      [...files]
        .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === directory)
        .map(([path, { blob }]) => ({
          name: path.slice(directory.length + 1),
          sizeBytes: blob.size,
        })),
    readBytes: async (path) => (await fetch(resolveUri(path))).bytes(),
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    moveFile: async (sourceUri, destination) => {
      await copyFile(sourceUri, destination);
      const sourcePath = [...files.keys()].find((path) => resolveUri(path) === sourceUri);
      if (sourcePath) await deleteFile(sourcePath);
    },
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    // A directory is only a prefix of its files' keys.
    createDirectory: () => Promise.resolve(),
    deleteDirectory: async (directory) => {
      const paths = [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
      await Promise.all(paths.map(deleteFile));
    },
    getFreeBytes: async () => {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
