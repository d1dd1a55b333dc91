import { configure, ZipReader, ZipWriter, type FileEntry, type Reader } from '@zip.js/zip.js';

import type { ArchiveEntry, Archiver } from '@/lib/services/backup-services';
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

/** Yields one entry at a time, because zip.js allocates several kilobytes for each. */
async function* readFileEntries(
  reader: Reader<unknown>,
  onProgress?: (fraction: number) => void,
): AsyncGenerator<FileEntry> {
  const entries = new ZipReader(reader).getEntriesGenerator({
    // The native library lists every name. The importer never extracts a path that contains "..".
    filenameValidation: 'tolerant',
    onprogress: (entryCount, totalCount) => onProgress?.(entryCount / totalCount),
  });
  for await (const entry of entries) {
    if (!entry.directory) yield entry;
  }
}

function getOutputPath(directory: StoragePath, entryPath: string): StoragePath {
  return `${directory}/${entryPath}`;
}

/** A fake of react-native-zip-archive that reads and writes real zip files. */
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

    listEntries: (archivePath) =>
      readFile(archivePath, async (reader) => {
        const entries: ArchiveEntry[] = [];
        for await (const { filename, uncompressedSize, encrypted } of readFileEntries(reader)) {
          entries.push({ path: filename, sizeBytes: uncompressedSize, isEncrypted: encrypted });
        }
        return entries;
      }),

    extractEntries: (archivePath, directory, { entryPaths, signal, onProgress }) =>
      readFile(archivePath, async (reader) => {
        const selection = entryPaths && new Set(entryPaths);
        for await (const entry of readFileEntries(reader, onProgress)) {
          signal.throwIfAborted();
          if (selection && !selection.has(entry.filename)) continue;
          await writeFile(getOutputPath(directory, entry.filename), (stream) =>
            entry.getData(stream, { checkCrc32: true }),
          );
        }
      }),

    getOutputPath,

    readHeader: (archivePath, byteCount) =>
      readFile(archivePath, async (reader) => reader.readUint8Array(0, byteCount)),
  };
}
