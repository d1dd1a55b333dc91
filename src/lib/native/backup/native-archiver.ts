import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';
import {
  cancel,
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';

import { splitIntoChunks } from '@/lib/collections/arrays';
import { logError } from '@/lib/errors/log-error';
import type { Archiver } from '@/lib/services/backup-services';
import type { StoragePath } from '@/lib/services/file-store';

import { nativeFileStore } from '../native-file-store';

// On iOS, `unzip` allocates a string for each pair of an entry and a selected name, and frees none
// of them until it returns. Selecting 5,000 photos at once would allocate 25 million strings.
const MAX_SELECTION_SIZE = 50;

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
    const selections = entryPaths ? splitIntoChunks(entryPaths, MAX_SELECTION_SIZE) : [undefined];
    for (const [index, entries] of selections.entries()) {
      const subscription = subscribe(({ progress }) =>
        onProgress?.((index + progress) / selections.length),
      );
      try {
        await runCancelable(signal, () =>
          unzip(resolveDecodedUri(archivePath), resolveDecodedUri(directory), { entries }),
        );
      } finally {
        subscription.remove();
      }
    }
  },

  // A backslash in an entry's path is a separator on Android, and part of the file name on iOS.
  getOutputPath: (directory, entryPath) =>
    `${directory}/${Platform.OS === 'android' ? entryPath.replaceAll('\\', '/') : entryPath}`,

  readHeader: async (archivePath, byteCount) => {
    const handle = new File(nativeFileStore.resolveUri(archivePath)).open(FileMode.ReadOnly);
    try {
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },
};
