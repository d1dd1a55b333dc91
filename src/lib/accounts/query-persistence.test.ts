import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';

import { PERSISTED_QUERY_OPTIONS, startQueryPersistence } from './query-persistence';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.useFakeTimers();

const ONE_WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const FEED_QUERY = {
  ...PERSISTED_QUERY_OPTIONS,
  queryKey: ['feed'],
  queryFn: async ({ pageParam }) => `page ${pageParam}`,
  initialPageParam: 1,
  getNextPageParam: (_page, pages) => pages.length + 1,
};

let queryClient, stopPersistence;

async function restoreQueryClient(accountId = 'mara') {
  await jest.advanceTimersByTimeAsync(ONE_WEEK_MS);
  stopPersistence();
  const restoredClient = new QueryClient();
  stopPersistence = await startQueryPersistence(restoredClient, accountId);
  return restoredClient;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  queryClient = new QueryClient();
  stopPersistence = await startQueryPersistence(queryClient, 'mara');
  await queryClient.prefetchInfiniteQuery({ ...FEED_QUERY, pages: 3 });
});
afterEach(() => stopPersistence());

describe('startQueryPersistence', () => {
  it('restores only the first page, whatever its age', async () => {
    const restoredClient = await restoreQueryClient();

    expect(restoredClient.getQueryData(['feed'])).toEqual({ pages: ['page 1'], pageParams: [1] });
  });

  it('restores the last page that loaded after a failed refetch', async () => {
    await queryClient.prefetchInfiniteQuery({
      ...FEED_QUERY,
      queryFn: () => Promise.reject(new Error('offline')),
    });

    const restoredClient = await restoreQueryClient();

    expect(restoredClient.getQueryState(['feed'])).toMatchObject({
      data: { pages: ['page 1'] },
      error: null,
    });
  });

  it('skips a query without PERSISTED_QUERY_OPTIONS', async () => {
    queryClient.setQueryData(['comments'], ['Lovely rim']);

    const restoredClient = await restoreQueryClient();

    expect(restoredClient.getQueryData(['comments'])).toBeUndefined();
  });

  it('restores nothing for another account', async () => {
    const restoredClient = await restoreQueryClient('theo');

    expect(restoredClient.getQueryData(['feed'])).toBeUndefined();
  });
});
