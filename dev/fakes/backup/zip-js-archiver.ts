import { configure, ZipReader, ZipWriter, type FileEntry, type Reader } from '@zip.js/zip.js';

import type { Archiver } from '@/lib/services/backup-services';
import type { StoragePath } from '@/lib/services/file-store';

configure({ useWebWorkers: false });

/** The file access of one platform. A file is open only while its callback runs. */
export interface ZipFileAccess {
  readFile: <Result>(
    path: StoragePath,
    read: (reader: Reader<unknown>) => Promise<Result>,
  ) => Promise<Result>;
  writeFile: (
    path: StoragePath,
    write: (stream: WritableStream<Uint8Array>) => Promise<unknown>,
  ) => Promise<void>;
}

async function listFileEntries(reader: Reader<unknown>): Promise<FileEntry[]> {
  const entries = await new ZipReader(reader).getEntries();
  return entries.filter((entry) => !entry.directory);
}

/** Stands in for react-native-zip-archive, and reads and writes real zip files. */
export function createZipJsArchiver({ readFile, writeFile }: ZipFileAccess): Archiver {
  return {
    createArchive: (sourcePaths, archivePath, signal) =>
      writeFile(archivePath, async (stream) => {
        // The native library always writes ZIP64 on iOS.
        const writer = new ZipWriter(stream, { level: 0, zip64: true });
        for (const path of sourcePaths) {
          signal.throwIfAborted();
          const baseName = path.slice(path.lastIndexOf('/') + 1);
          await readFile(path, (reader) => writer.add(baseName, reader));
        }
        await writer.close();
      }),

    listEntries: async (archivePath) => {
      const entries = await readFile(archivePath, listFileEntries);
      return entries.map((entry) => ({
        path: entry.filename,
        sizeBytes: entry.uncompressedSize,
        isEncrypted: entry.encrypted,
      }));
    },

    extractEntries: (archivePath, directory, { entryPaths, signal, onProgress }) =>
      readFile(archivePath, async (reader) => {
        const selection = entryPaths && new Set(entryPaths);
        const entries = await listFileEntries(reader);
        const selectedEntries = entries.filter((entry) => selection?.has(entry.filename) ?? true);
        for (const [index, entry] of selectedEntries.entries()) {
          signal.throwIfAborted();
          await writeFile(`${directory}/${entry.filename}`, (stream) =>
            entry.getData(stream, { checkCrc32: true }),
          );
          onProgress?.((index + 1) / selectedEntries.length);
        }
      }),

    readHeader: (archivePath, byteCount) =>
      readFile(archivePath, async (reader) => reader.readUint8Array(0, byteCount)),
  };
}
