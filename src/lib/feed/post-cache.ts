// The cache holds only what the server has confirmed. post-flags.ts overlays unconfirmed changes.
import type { QueryClient } from '@tanstack/react-query';

import type { Post } from '@/lib/api/api-types';

import { listPagedItems, updatePagedItems, updateQueries, type PagedData } from './paged-queries';
import { FEED_KEY, NEW_POST_IDS_KEY, POST_DETAILS_KEY, POST_LISTS_KEY } from './query-keys';

export function findCachedPost(queryClient: QueryClient, postId: string): Post | undefined {
  return (
    queryClient.getQueryData<Post | null>([...POST_DETAILS_KEY, postId]) ??
    queryClient
      .getQueriesData<PagedData<Post>>({ queryKey: POST_LISTS_KEY })
      .flatMap(([, data]) => listPagedItems(data))
      .find((post) => post.id === postId)
  );
}

export function listCachedFeedPosts(queryClient: QueryClient): Post[] {
  return listPagedItems(queryClient.getQueryData<PagedData<Post>>(FEED_KEY));
}

/** Replaces every cached copy of every post. A null result removes the post. */
export function updateCachedPosts(
  queryClient: QueryClient,
  updatePost: (post: Post) => Post | null,
): void {
  updatePagedItems(queryClient, POST_LISTS_KEY, updatePost);
  updateQueries<Post | null>(queryClient, POST_DETAILS_KEY, (post) => post && updatePost(post));
}

export function patchCachedPost(
  queryClient: QueryClient,
  postId: string,
  fields: Partial<Post>,
): void {
  updateCachedPosts(queryClient, (post) => (post.id === postId ? { ...post, ...fields } : post));
}

export function removeCachedPost(queryClient: QueryClient, postId: string): void {
  removeNewPostIds(queryClient, [postId]);
  updateCachedPosts(queryClient, (post) => (post.id === postId ? null : post));
}

export function prependFeedPost(queryClient: QueryClient, newPost: Post): void {
  updateQueries<PagedData<Post>>(queryClient, FEED_KEY, (data) => {
    if (listPagedItems(data).some((post) => post.id === newPost.id)) return data;
    const pages = data.pages.map((page, pageIndex) =>
      pageIndex === 0 ? { ...page, items: [newPost, ...page.items] } : page,
    );
    return { ...data, pages };
  });
}

/** Keeps the Feed's posts and reports `error` as a failed refresh. The next update clears it. */
export function setFeedError(queryClient: QueryClient, error: Error): void {
  const feedQuery = queryClient.getQueryCache().find({ queryKey: FEED_KEY });
  feedQuery?.setState({ status: 'error', error, fetchMeta: null });
}

/** Records posts that belong at the top of the Feed. They are shown only when the user asks. */
export function addNewPostIds(queryClient: QueryClient, postIds: string[]): void {
  queryClient.setQueryData<string[]>(NEW_POST_IDS_KEY, (ids = []) => [
    ...new Set([...ids, ...postIds]),
  ]);
}

export function removeNewPostIds(queryClient: QueryClient, postIds: string[]): void {
  const removedIds = new Set(postIds);
  queryClient.setQueryData<string[]>(NEW_POST_IDS_KEY, (ids) =>
    ids?.filter((id) => !removedIds.has(id)),
  );
}
