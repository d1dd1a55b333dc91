import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { BackupServices, PickedFile } from '@/lib/services/backup-services';

import { nativeFileStore } from '../native-file-store';
import { nativeArchiver } from './native-archiver';
import { pickExportDirectory } from './pick-export-directory';

async function pickBackupFile(): Promise<PickedFile | null> {
  // Cloud drives report many types for a zip file, and the picker's own copy blocks the main thread.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) return null;
  // The iOS picker always returns a copy in the app's temporary directory.
  return { uri: asset.uri, sizeBytes: asset.size ?? null, isTemporaryCopy: Platform.OS === 'ios' };
}

export function createNativeBackupServices(): BackupServices {
  return {
    archiver: nativeArchiver,
    pickBackupFile,
    pickExportDirectory,
    shareArchive: (archivePath) =>
      shareAsync(nativeFileStore.resolveUri(archivePath), {
        mimeType: 'application/zip',
        UTI: 'public.zip-archive',
        dialogTitle: 'Choose your cloud drive',
      }),
  };
}
