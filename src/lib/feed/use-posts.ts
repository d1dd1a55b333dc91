import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { PERSISTED_QUERY_OPTIONS } from '@/lib/accounts/query-persistence';
import { useSession } from '@/lib/accounts/session-context';
import type { Post, PostQuery } from '@/lib/api/api-types';

import { buildPagedQuery } from './paged-queries';
import { findCachedPost, listCachedFeedPosts } from './post-cache';
import { rankProcessTags } from './post-text';
import { FILTERED_POSTS_KEY, POST_DETAILS_KEY, SAVED_POSTS_KEY } from './query-keys';
import { fetchPost } from './refresh-posts';
import { usePagedList, type PagedList } from './use-paged-list';

const SUGGESTION_COUNT = 8;

export type PostFilters = Pick<PostQuery, 'authorId' | 'search' | 'stage'>;

export function useSavedPosts(): PagedList<Post> {
  const { api } = useSession();
  return usePagedList({
    ...buildPagedQuery(SAVED_POSTS_KEY, (cursor) => api.listPosts({ saved: true, cursor })),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useFilteredPosts(filters: PostFilters): PagedList<Post> {
  const { api } = useSession();
  return usePagedList({
    ...buildPagedQuery([...FILTERED_POSTS_KEY, filters], (cursor) =>
      api.listPosts({ ...filters, cursor }),
    ),
    gcTime: 0,
  });
}

/** Starts from a cached copy, if there is one. The data is null if the post is not available. */
export function usePost(postId: string): UseQueryResult<Post | null> {
  const session = useSession();
  return useQuery<Post | null>(
    {
      queryKey: [...POST_DETAILS_KEY, postId],
      queryFn: () => fetchPost(session, postId),
      initialData: () => findCachedPost(session.queryClient, postId),
      gcTime: 0,
    },
    session.queryClient,
  );
}

/** Returns the materials, clays and cones that are most common in the loaded Feed. */
export function useSearchSuggestions(): string[] {
  const { queryClient } = useSession();
  return rankProcessTags(listCachedFeedPosts(queryClient)).slice(0, SUGGESTION_COUNT);
}
