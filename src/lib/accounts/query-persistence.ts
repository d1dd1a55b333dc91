import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';

import { logError } from '@/lib/errors/log-error';

/** The options of an infinite query whose first page survives a restart. */
export const PERSISTED_QUERY_OPTIONS = { gcTime: Infinity, meta: { isPersisted: true } };

function getStorageKey(accountId: string): string {
  return `query-cache.${accountId}`;
}

function keepFirstPage({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** Stores each query without the error of its last fetch. */
function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null },
  }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Restores the stored queries of `accountId`, then stores changes until the result is called. */
export async function startQueryPersistence(
  queryClient: QueryClient,
  accountId: string,
): Promise<() => void> {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: getStorageKey(accountId),
    serialize: serializeClient,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, so one can be due after the account has signed out.
      setItem: async (key, value) => {
        if (!isStopped) await AsyncStorage.setItem(key, value);
      },
    },
  });

  await persistQueryClientRestore({
    queryClient,
    persister,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: PERSISTED_QUERY_OPTIONS } },
  }).catch((error: unknown) => logError('persistQueryClientRestore', error));

  const unsubscribe = persistQueryClientSubscribe({
    queryClient,
    persister,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => !!meta?.isPersisted && state.data !== undefined,
      serializeData: keepFirstPage,
    },
  });

  return () => {
    isStopped = true;
    unsubscribe();
  };
}

export function deletePersistedQueries(accountId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(accountId));
}
