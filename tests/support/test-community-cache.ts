import { QueryClient } from '@tanstack/react-query';
import dayjs from 'dayjs';

import { buildPagedQuery } from '@/lib/feed/paged-queries';
import { FEED_KEY } from '@/lib/feed/query-keys';
import { fetchFeedPage } from '@/lib/feed/refresh-posts';
import { FakeFeedServer } from '@dev/fakes/community/fake-feed-server';

/** Returns a session that has loaded `pageCount` Feed pages, and the server's `posts`, newest first. */
export async function createCachedFeed({ postCount = 1, pageCount = 1 } = {}) {
  const server = new FakeFeedServer();
  const author = server.addMember();
  const viewer = server.addMember();
  const posts = Array.from({ length: postCount }, (_, index) =>
    server.addPost(author, { createdAt: dayjs('2020-01-01').add(index, 'minute').toISOString() }),
  ).reverse();
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const api = server.createFeedApi({ token: viewer.token, onUnauthorized: jest.fn() });
  const session = { api, queryClient };
  const feedQuery = buildPagedQuery(FEED_KEY, (cursor) => fetchFeedPage(session, cursor));
  await queryClient.infiniteQuery({ ...feedQuery, pages: pageCount });
  return {
    server,
    network: server.network,
    session,
    queryClient,
    feedQuery,
    author,
    viewer,
    posts,
  };
}
