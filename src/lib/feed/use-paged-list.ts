import {
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useSession } from '@/lib/accounts/session-context';
import type { Page } from '@/lib/database/page';

export interface PagedList<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  /** Replaces all pages with a new first page. On failure it keeps them and resolves to false. */
  refresh: () => Promise<boolean>;
  loadNextPage: () => void;
}

/** Runs the options from `buildPagedQuery` in the active account's cache. */
export function usePagedList<Item>(
  options: UseInfiniteQueryOptions<Page<Item, string>, Error, Item[], QueryKey, string | null>,
): PagedList<Item> {
  const { queryClient } = useSession();
  const query = useInfiniteQuery(options, queryClient);

  async function refresh(): Promise<boolean> {
    // Otherwise the call below would join a request for the next page.
    await queryClient.cancelQueries({ queryKey: options.queryKey });
    const [result] = await Promise.allSettled([
      queryClient.infiniteQuery({ ...options, pages: 1 }),
    ]);
    return result.status === 'fulfilled';
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return { query, refresh, loadNextPage };
}
