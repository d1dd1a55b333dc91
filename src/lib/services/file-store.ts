/**
 * A path relative to the app's storage. The system may purge `cache/` while the app is not running.
 * Absolute URIs change when iOS updates the app, so they are resolved at use and never stored.
 */
export type StoragePath = `${'documents' | 'cache'}/${string}`;

export interface FileEntry {
  name: string;
  sizeBytes: number;
}

/** A function that writes a file creates its parent directories and replaces an existing file. */
export interface FileStore {
  resolveUri: (path: StoragePath) => string;
  /** Returns null if the file does not exist. */
  getFileSize: (path: StoragePath) => Promise<number | null>;
  /** Returns the files directly in `directory`, or [] if it does not exist. */
  listFiles: (directory: StoragePath) => Promise<FileEntry[]>;
  readBytes: (path: StoragePath) => Promise<Uint8Array>;
  writeText: (path: StoragePath, text: string) => Promise<void>;
  copyFile: (sourceUri: string, destination: StoragePath) => Promise<void>;
  moveFile: (sourceUri: string, destination: StoragePath) => Promise<void>;
  /** Succeeds if the file does not exist. */
  deleteFile: (path: StoragePath) => Promise<void>;
  /** Deletes a file that the camera, a picker or an encoder wrote. Succeeds if it does not exist. */
  deleteTemporaryFile: (uri: string) => Promise<void>;
  /** Succeeds if `directory` exists. */
  createDirectory: (directory: StoragePath) => Promise<void>;
  /** Deletes `directory` with its contents. Succeeds if it does not exist. */
  deleteDirectory: (directory: StoragePath) => Promise<void>;
  getFreeBytes: () => Promise<number>;
}
