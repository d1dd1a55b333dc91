import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Database } from '@/lib/database/database';
import type { Page } from '@/lib/database/page';

import { useNotebook } from './notebook-context';
import { NOTEBOOK_QUERY_KEY } from './notebook-query-key';

// An unobserved result is dropped at once, so a form never starts from outdated values.
const GC_TIME_MS = 0;

/** Reads the database again for every mounted notebook query. */
export function invalidateNotebookQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [NOTEBOOK_QUERY_KEY] });
}

/** Runs `readData` now and after every notebook mutation. A missing record is null. */
export function useNotebookQuery<Data>(
  queryKey: QueryKey,
  readData: (database: Database) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData'>,
): UseQueryResult<Data> {
  const { database } = useNotebook();
  return useQuery<Data>({
    queryKey: [NOTEBOOK_QUERY_KEY, ...queryKey],
    queryFn: () => readData(database),
    gcTime: GC_TIME_MS,
    ...options,
  });
}

/**
 * Like `useNotebookQuery` for a paged list. It keeps the previous items while `queryKey` changes.
 * While another screen covers the list, the refetch is deferred until the list is focused again.
 */
export function useNotebookPages<Item, Cursor>(
  queryKey: QueryKey,
  readPage: (database: Database, cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
): UseInfiniteQueryResult<Item[]> {
  const { database } = useNotebook();
  const isFocused = useIsFocused();
  return useInfiniteQuery<Page<Item, Cursor>, Error, Item[], QueryKey, { cursor: Cursor | null }>({
    queryKey: [NOTEBOOK_QUERY_KEY, ...queryKey],
    queryFn: ({ pageParam }) => readPage(database, pageParam.cursor),
    initialPageParam: { cursor: null },
    getNextPageParam: ({ nextCursor }) => (nextCursor === null ? null : { cursor: nextCursor }),
    enabled: isFocused,
    select: flattenPages,
    placeholderData: keepPreviousData,
    gcTime: GC_TIME_MS,
  });
}

function flattenPages<Item>({ pages }: { pages: Page<Item, unknown>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}
