import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { PERSISTED_QUERY_OPTIONS } from '@/lib/accounts/query-persistence';
import { useSession } from '@/lib/accounts/session-context';
import type { Post } from '@/lib/api/api-types';

import { buildPagedQuery } from './paged-queries';
import { prependFeedPost } from './post-cache';
import { FEED_KEY, NEW_POST_IDS_KEY } from './query-keys';
import { fetchFeedPage } from './refresh-posts';
import { usePagedList, type PagedList } from './use-paged-list';

/** Returns everyone's posts, newest first, and whether the server has newer ones. */
export function useFeed(): PagedList<Post> & { hasNewPosts: boolean } {
  const session = useSession();
  const { queryClient, postQueue } = session;
  const list = usePagedList({
    ...buildPagedQuery(FEED_KEY, (cursor) => fetchFeedPage(session, cursor)),
    ...PERSISTED_QUERY_OPTIONS,
  });
  const { data: newPostIds = [] } = useQuery<string[]>(
    { queryKey: NEW_POST_IDS_KEY, queryFn: skipToken },
    queryClient,
  );

  useEffect(
    () => postQueue.subscribeToPublished((post) => prependFeedPost(queryClient, post)),
    [postQueue, queryClient],
  );

  const posts = list.query.data;
  const loadedIds = new Set(posts?.map((post) => post.id));
  return { ...list, hasNewPosts: !!posts && newPostIds.some((id) => !loadedIds.has(id)) };
}
