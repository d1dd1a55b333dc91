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
  /** Replaces all pages with a new first page. A failure keeps them and sets `query.error`. */
  refreshList: () => Promise<void>;
  loadNextPage: () => void;
}

/** Runs the options from `buildPagedQuery` in the active account's cache. */
export function usePagedList<Item>(
  options: UseInfiniteQueryOptions<Page<Item, string>, Error, Item[], QueryKey, string | null>,
): PagedList<Item> {
  const { queryClient } = useSession();
  const query = useInfiniteQuery(options, queryClient);

  async function refreshList(): Promise<void> {
    // Otherwise the call below would join a request for the next page.
    await queryClient.cancelQueries({ queryKey: options.queryKey });
    await Promise.allSettled([queryClient.infiniteQuery({ ...options, pages: 1 })]);
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return { query, refreshList, loadNextPage };
}
