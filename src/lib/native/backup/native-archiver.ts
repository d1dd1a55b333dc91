import { File, FileMode } from 'expo-file-system';
import {
  cancel,
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';

import { logError } from '@/lib/errors/log-error';
import type { Archiver } from '@/lib/services/backup-services';
import type { StoragePath } from '@/lib/services/file-store';

import { nativeFileStore } from '../native-file-store';

/** The library strips `file://` from its arguments, but does not percent-decode them. */
function resolveDecodedUri(path: StoragePath): string {
  return decodeURIComponent(nativeFileStore.resolveUri(path));
}

/** The library's own `signal` option rejects while the native thread is still writing. */
async function runCancelable(signal: AbortSignal, start: () => Promise<unknown>): Promise<void> {
  if (signal.aborted) throw new Error('signal is aborted');
  const requestCancel = (): void => void cancel().catch((error) => logError('cancel', error));
  signal.addEventListener('abort', requestCancel);
  try {
    await start();
  } finally {
    signal.removeEventListener('abort', requestCancel);
  }
}

export const nativeArchiver: Archiver = {
  createArchive: (sourcePaths, archivePath, signal) =>
    runCancelable(signal, () =>
      zip(sourcePaths.map(resolveDecodedUri), resolveDecodedUri(archivePath), {
        compressionLevel: NO_COMPRESSION,
      }),
    ),

  listEntries: async (archivePath) => {
    const entries = await listContents(resolveDecodedUri(archivePath));
    return entries
      .filter((entry) => !entry.isDirectory)
      .map(({ path, size, isEncrypted }) => ({ path, sizeBytes: size, isEncrypted }));
  },

  extractEntries: async (archivePath, directory, { entryPaths, signal, onProgress }) => {
    const subscription = subscribe(({ progress }) => onProgress?.(progress));
    try {
      await runCancelable(signal, () =>
        unzip(resolveDecodedUri(archivePath), resolveDecodedUri(directory), {
          entries: entryPaths,
        }),
      );
    } finally {
      subscription.remove();
    }
  },

  readHeader: async (archivePath, byteCount) => {
    const handle = new File(nativeFileStore.resolveUri(archivePath)).open(FileMode.ReadOnly);
    try {
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },
};
