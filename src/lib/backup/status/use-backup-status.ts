import {
  queryOptions,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getToday } from '@/lib/dates/calendar-date';
import { useNotebook } from '@/lib/notebook/notebook-context';
import { readStoredValue, writeStoredValue } from '@/lib/settings/stored-value';

import {
  BACKUP_STATUS_STORAGE_KEY,
  backupStatusSchema,
  isReminderDue,
  type BackupStatus,
} from './backup-status';

async function readBackupStatus(): Promise<BackupStatus> {
  return (await readStoredValue(BACKUP_STATUS_STORAGE_KEY, backupStatusSchema)) ?? {};
}

const backupStatusQuery = queryOptions({
  queryKey: ['backup', 'status'],
  queryFn: readBackupStatus,
});

export function useBackupStatus(): UseQueryResult<BackupStatus> {
  return useQuery(backupStatusQuery);
}

export function useUpdateBackupStatus(): UseMutationResult<void, Error, BackupStatus> {
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: BACKUP_STATUS_STORAGE_KEY },
    mutationFn: async (changes: BackupStatus) => {
      const status = { ...(await readBackupStatus()), ...changes };
      await writeStoredValue(BACKUP_STATUS_STORAGE_KEY, status);
      queryClient.setQueryData(backupStatusQuery.queryKey, status);
    },
  });
}

/** Not a notebook query: it scans every table, and no write can make a change 30 days old. */
export function useIsReminderDue(): boolean {
  const { database } = useNotebook();
  const { data: status } = useBackupStatus();
  const { data: isDue = false } = useQuery({
    queryKey: ['backup', 'reminder', status, getToday()],
    queryFn: status ? () => isReminderDue(database, status) : skipToken,
  });
  return isDue;
}
