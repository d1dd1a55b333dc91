import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Page } from '@/lib/database/page';

type Cursor = string | null;

export type PagedData<Item> = InfiniteData<Page<Item, string>, Cursor>;

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  queryFn: (context: { pageParam: Cursor }) => Promise<Page<Item, string>>;
  initialPageParam: Cursor;
  getNextPageParam: (lastPage: Page<Item, string>) => Cursor;
  select: (data: PagedData<Item>) => Item[];
}

export function listPagedItems<Item>(data: PagedData<Item> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Returns the options of an infinite query over a server list. */
export function buildPagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: Cursor) => Promise<Page<Item, string>>,
): PagedQueryOptions<Item> {
  return {
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: listPagedItems,
  };
}

/**
 * Applies `updateData` to every query under `queryKey`. A fetch in flight would overwrite the change
 * with older data, so it is applied again afterwards: `updateData` must be idempotent.
 */
export function updateQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateData: (data: Data) => Data,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const applyUpdate = (): void => {
      queryClient.setQueryData<Data>(query.queryKey, (data) => data && updateData(data));
    };
    applyUpdate();
    if (query.state.fetchStatus === 'fetching') {
      // A failed fetch changes no data, and the query reports its error.
      query.promise?.then(applyUpdate, () => undefined);
    }
  }
}

/** Replaces each item of the paged queries under `queryKey`. A null result removes the item. */
export function updatePagedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItem: (item: Item) => Item | null,
): void {
  updateQueries<PagedData<Item>>(queryClient, queryKey, (data) => ({
    ...data,
    pages: data.pages.map((page) => ({
      ...page,
      items: page.items.map(updateItem).filter((item) => item !== null),
    })),
  }));
}
