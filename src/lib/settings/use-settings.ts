import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { getLocales } from 'expo-localization';

import { showWriteError } from '@/lib/feedback/toast';

import {
  getDefaultSettings,
  SETTINGS_STORAGE_KEY,
  settingsSchema,
  type Settings,
} from './settings';
import { readStoredValue, writeStoredValue } from './stored-value';

async function readSettings(): Promise<Settings> {
  const storedSettings = await readStoredValue(SETTINGS_STORAGE_KEY, settingsSchema.partial());
  return { ...getDefaultSettings(getLocales()[0]), ...storedSettings };
}

export const settingsQuery = queryOptions({
  queryKey: ['settings'],
  queryFn: readSettings,
  gcTime: Infinity,
});

export function useSettings(): Settings {
  const { data } = useQuery(settingsQuery);
  if (!data) throw new Error('useSettings requires settingsQuery to be loaded by NotebookProvider');
  return data;
}

export function useUpdateSettings(): UseMutationResult<void, Error, Partial<Settings>> {
  const queryClient = useQueryClient();
  return useMutation({
    // Mutations in one scope run serially, so two quick changes cannot overwrite each other.
    scope: { id: SETTINGS_STORAGE_KEY },
    mutationFn: async (changes: Partial<Settings>) => {
      const settings = { ...(await readSettings()), ...changes };
      await writeStoredValue(SETTINGS_STORAGE_KEY, settings);
      queryClient.setQueryData(settingsQuery.queryKey, settings);
    },
    onError: showWriteError,
  });
}
