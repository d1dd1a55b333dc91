import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { openDatabase } from '@/lib/database/database';
import { useServices } from '@/lib/services/services-context';

import type { Notebook } from './notebook-context';

/** Opens and migrates the database, once for the life of the app. */
export function useOpenNotebook(): UseQueryResult<Notebook> {
  const services = useServices();
  return useQuery({
    queryKey: ['database'],
    queryFn: async () => ({
      ...services,
      database: await openDatabase(await services.openNotebookConnection()),
    }),
    staleTime: 'static',
    gcTime: Infinity,
  });
}
