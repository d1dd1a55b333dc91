import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { openDatabase, type Database } from '@/lib/database/database';
import type { Services } from '@/lib/services/services';
import { useServices } from '@/lib/services/services-context';

import type { Notebook } from './notebook-context';

// The root remounts when Android recreates the activity or the error boundary retries. A write can
// still be running then, and a second Database would not share its mutexes.
const openDatabases = new WeakMap<Services, Database>();

async function openNotebook(services: Services): Promise<Notebook> {
  const database =
    openDatabases.get(services) ?? (await openDatabase(await services.openNotebookConnection()));
  openDatabases.set(services, database);
  return { ...services, database };
}

/** Opens and migrates the database, once for the life of the process. */
export function useOpenNotebook(): UseQueryResult<Notebook> {
  const services = useServices();
  return useQuery({
    queryKey: ['database'],
    queryFn: () => openNotebook(services),
    staleTime: 'static',
    gcTime: Infinity,
  });
}
