import type { BackupServices } from '@/lib/services/backup-services';
import type { FileStore } from '@/lib/services/file-store';

export function createPreviewBackupServices(fileStore: FileStore): BackupServices {
  return {};
}
