import type { BackupServices } from '@/lib/services/backup-services';

export function createNativeBackupServices(): BackupServices {
  return {};
}
