import { randomUUID } from 'expo-crypto';

import { openExpoSqliteConnection } from '@/lib/native/expo-sqlite-connection';
import type { Services } from '@/lib/services/services';
import { openBrowserFileStore } from '@dev/fakes/browser-file-store';
import { FakeDatePicker } from '@dev/fakes/fake-date-picker';
import { FakePager } from '@dev/fakes/fake-pager';

import { createPreviewBackupServices } from './preview-backup-services';
import { createPreviewCommunityServices } from './preview-community-services';
import { createPreviewMediaServices } from './preview-media-services';

export async function createPreviewServices(): Promise<Services> {
  const fileStore = await openBrowserFileStore();
  return {
    openNotebookConnection: openExpoSqliteConnection,
    fileStore,
    generateId: randomUUID,
    shareText: (text) => navigator.clipboard.writeText(text),
    Pager: FakePager,
    DatePicker: FakeDatePicker,
    ...createPreviewMediaServices(),
    ...createPreviewBackupServices(fileStore),
    ...createPreviewCommunityServices(),
  };
}
