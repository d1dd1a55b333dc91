import type { BackupServices } from '@/lib/services/backup-services';

import type { BackupTask } from '../backup-task';
import type { ExportDestination } from '../status/backup-status';
import { useUpdateBackupStatus } from '../status/use-backup-status';
import { useBackupTask, type BackupTaskState } from '../use-backup-task';
import type { BackupArchive } from './create-backup-archive';
import { exportToDirectory, exportToShareSheet } from './export-backup';

/** Exports the notebook and records the export. The result is null if the user picks no directory. */
export function useExportBackup(): BackupTaskState<ExportDestination, BackupArchive | null> {
  const { mutate: updateStatus } = useUpdateBackupStatus();
  return useBackupTask(async (task, destination: ExportDestination) => {
    const archive = await exportToDestination(task, destination);
    if (archive) {
      const { exportedAt, sizeBytes, contents, missingMedia } = archive;
      const missingFileCount = missingMedia.fileCount;
      updateStatus({
        lastExport: { destination, exportedAt, sizeBytes, contents, missingFileCount },
      });
    }
    return archive;
  });
}

async function exportToDestination(
  task: BackupTask & BackupServices,
  destination: ExportDestination,
): Promise<BackupArchive | null> {
  if (destination === 'share') return exportToShareSheet(task, task.shareArchive);
  const directory = await task.pickExportDirectory();
  return directory && exportToDirectory(task, directory);
}
