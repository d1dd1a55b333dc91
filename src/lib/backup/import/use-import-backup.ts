import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useNotebook } from '@/lib/notebook/notebook-context';
import { invalidateNotebookQueries } from '@/lib/notebook/use-notebook-query';

import { useUpdateBackupStatus } from '../status/use-backup-status';
import { useBackupTask, type BackupTaskState } from '../use-backup-task';
import { commitImport } from './commit-import';
import type { ImportEffects } from './import-effects';
import {
  discardImport,
  hasLocalOnlyData,
  prepareImport,
  type ImportMode,
  type PreparedImport,
} from './prepare-import';

interface ImportRequest extends PreparedImport {
  mode: ImportMode;
}

/**
 * Opens the file picker and validates the chosen backup. The result is null if the user picks no
 * file. Unmounting deletes the extracted files.
 */
export function usePrepareImport(): BackupTaskState<void, PreparedImport | null> {
  const notebook = useNotebook();
  useEffect(() => () => void discardImport(notebook), [notebook]);

  return useBackupTask(async (task) => {
    const file = await task.pickBackupFile();
    return file && prepareImport(task, file);
  });
}

export function useCommitImport(): BackupTaskState<ImportRequest, ImportEffects> {
  const queryClient = useQueryClient();
  const { mutate: updateStatus } = useUpdateBackupStatus();

  return useBackupTask(async (task, { backup, preview, mode }: ImportRequest) => {
    const effects = await commitImport(task, backup, mode);
    if (mode === 'replace' || !hasLocalOnlyData(preview)) {
      updateStatus({ restoredAt: new Date().toISOString() });
    }
    await invalidateNotebookQueries(queryClient);
    return effects;
  });
}
