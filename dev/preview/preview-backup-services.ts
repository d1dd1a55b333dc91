import { getDocumentAsync } from 'expo-document-picker';

import type { BackupServices } from '@/lib/services/backup-services';
import type { FileStore, StoragePath } from '@/lib/services/file-store';
import { createBrowserArchiver } from '@dev/fakes/backup/browser-archiver';

/** A browser download replaces both the directory picker and the share sheet. */
export function createPreviewBackupServices(fileStore: FileStore): BackupServices {
  async function downloadFile(path: StoragePath): Promise<number> {
    // A separate object URL stays valid after the exporter deletes `path`.
    const blob = await (await fetch(fileStore.resolveUri(path))).blob();
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
    return blob.size;
  }

  return {
    archiver: createBrowserArchiver(fileStore),
    pickBackupFile: async () => {
      const asset = (await getDocumentAsync()).assets?.[0];
      return asset
        ? { uri: asset.uri, sizeBytes: asset.size ?? null, isTemporaryCopy: false }
        : null;
    },
    pickExportDirectory: async () => ({
      saveCopy: downloadFile,
      // A page cannot delete a download.
      deleteCopy: () => Promise.resolve(),
    }),
    shareArchive: async (archivePath) => {
      await downloadFile(archivePath);
    },
  };
}
