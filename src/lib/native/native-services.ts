import { randomUUID } from 'expo-crypto';
import { Platform, Share } from 'react-native';

import type { Services } from '@/lib/services/services';

import { createNativeBackupServices } from './backup/native-backup-services';
import { createNativeCommunityServices } from './community/native-community-services';
import { openExpoSqliteConnection } from './expo-sqlite-connection';
import { createNativeMediaServices } from './media/native-media-services';
import { AndroidDatePicker, IosDatePicker } from './native-date-picker';
import { nativeFileStore } from './native-file-store';
import { NativePager } from './native-pager';

export function createNativeServices(): Services {
  return {
    openNotebookConnection: openExpoSqliteConnection,
    fileStore: nativeFileStore,
    generateId: randomUUID,
    shareText: async (text) => {
      await Share.share({ message: text });
    },
    Pager: NativePager,
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
    ...createNativeMediaServices(),
    ...createNativeBackupServices(),
    ...createNativeCommunityServices(),
  };
}
