import type { StoragePath } from './file-store';

export interface ArchiveEntry {
  path: string;
  /** The uncompressed size. */
  sizeBytes: number;
  isEncrypted: boolean;
}

export interface ExtractOptions {
  /** The entries to extract. Without it, every entry is extracted. */
  entryPaths?: string[];
  signal: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** Reads and writes zip files. After `signal` aborts, a call settles only once it stops writing. */
export interface Archiver {
  /** Stores each of `sourcePaths` uncompressed under its base name. `archivePath` must not exist. */
  createArchive: (
    sourcePaths: StoragePath[],
    archivePath: StoragePath,
    signal: AbortSignal,
  ) => Promise<void>;
  /** Returns the file entries. Rejects if the archive has no readable central directory. */
  listEntries: (archivePath: StoragePath) => Promise<ArchiveEntry[]>;
  /** Writes each entry to its `getOutputPath`. Rejects if an entry fails its CRC check. */
  extractEntries: (
    archivePath: StoragePath,
    directory: StoragePath,
    options: ExtractOptions,
  ) => Promise<void>;
  getOutputPath: (directory: StoragePath, entryPath: string) => StoragePath;
  /** Returns the first `byteCount` bytes of the file, or fewer if it is shorter. */
  readHeader: (archivePath: StoragePath, byteCount: number) => Promise<Uint8Array>;
}

export interface PickedFile {
  uri: string;
  /** Null if the file's provider does not report it. */
  sizeBytes: number | null;
  /** True if `uri` is a copy that the picker made for the app, and false if it is the user's file. */
  isTemporaryCopy: boolean;
}

export interface PickedDirectory {
  /** Copies `source` into the directory, under its base name, and returns the size of the copy. */
  saveCopy: (source: StoragePath) => Promise<number | null>;
  /** Deletes the file that `saveCopy` created, if any. */
  deleteCopy: () => Promise<void>;
}

export interface BackupServices {
  archiver: Archiver;
  /** Returns null if the user cancels. */
  pickBackupFile: () => Promise<PickedFile | null>;
  /** Returns null if the user cancels. */
  pickExportDirectory: () => Promise<PickedDirectory | null>;
  /** Opens the share sheet. It resolves identically whether the user saves or cancels. */
  shareArchive: (archivePath: StoragePath) => Promise<void>;
}
