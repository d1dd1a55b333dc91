import {
  queryOptions,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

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

/**
 * Evaluated for the day on which the screen gained focus. It is not a notebook query, because it scans
 * every table, and a reminder that appeared after a write would shift the list under a finger.
 */
export function useIsReminderDue(): boolean {
  const [focusDate, setFocusDate] = useState(getToday);
  useFocusEffect(useCallback(() => setFocusDate(getToday()), []));

  const { database } = useNotebook();
  const { data: status } = useBackupStatus();
  const { data: isDue = false } = useQuery({
    queryKey: ['backup', 'reminder', status, focusDate],
    queryFn: status ? () => isReminderDue(database, status) : skipToken,
  });
  return isDue;
}
