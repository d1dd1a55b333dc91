import type { Post, PostPage } from '@/lib/api/api-types';

import { listPagedItems, type PagedData } from './paged-queries';
import { addNewPostIds, listCachedFeedPosts, updateCachedPosts } from './post-cache';
import { FEED_KEY } from './query-keys';
import { fetchFeedPage, fetchPost, haveFlagsChanged, type FeedSession } from './refresh-posts';

// The Feed order of concurrently created posts can differ from the order of their `createdAt`.
const CREATED_AT_TOLERANCE_MS = 30_000;

function indexPostsById(posts: Post[]): Map<string, Post> {
  return new Map(posts.map((post) => [post.id, post]));
}

/** Returns the ids in the server's `firstPage` that are missing above the end of `loadedPosts`. */
function findNewPostIds(firstPage: Post[], loadedPosts: Post[]): string[] {
  const loadedIds = new Set(loadedPosts.map((post) => post.id));
  const pageIds = firstPage.map((post) => post.id);
  const lastLoadedIndex = pageIds.findLastIndex((id) => loadedIds.has(id));
  const candidateIds = lastLoadedIndex === -1 ? pageIds : pageIds.slice(0, lastLoadedIndex);
  return candidateIds.filter((id) => !loadedIds.has(id));
}

/** Returns the ids of the `loadedPosts` that `fetchedPage` extends beyond and does not contain. */
function findRemovedPostIds(fetchedPage: PostPage, loadedPosts: Post[]): Set<string> {
  const fetchedPostById = indexPostsById(fetchedPage.items);
  const lastPost = fetchedPage.items.at(-1);
  const pageEndTime = lastPost && fetchedPage.nextCursor ? Date.parse(lastPost.createdAt) : 0;
  const removedPosts = loadedPosts.filter(
    ({ id, createdAt }) =>
      !fetchedPostById.has(id) && Date.parse(createdAt) > pageEndTime + CREATED_AT_TOLERANCE_MS,
  );
  return new Set(removedPosts.map((post) => post.id));
}

/**
 * Applies the changes that the Feed missed. Unlike a refetch, it inserts and reorders nothing.
 * It starts no request after `signal` is aborted.
 */
export async function synchronizeFeed(session: FeedSession, signal: AbortSignal): Promise<void> {
  const { queryClient } = session;
  const feed = queryClient.getQueryData<PagedData<Post>>(FEED_KEY);
  if (!feed) return queryClient.refetchQueries({ queryKey: FEED_KEY });

  const loadedPosts = listPagedItems(feed);
  const unconfirmedPostById = indexPostsById(loadedPosts);
  for (const [pageIndex, loadedPage] of feed.pages.entries()) {
    const fetchedPage = await fetchFeedPage(session, feed.pageParams[pageIndex] ?? null);
    if (pageIndex === 0) addNewPostIds(queryClient, findNewPostIds(fetchedPage.items, loadedPosts));
    if (signal.aborted) return;

    const removedIds = findRemovedPostIds(fetchedPage, loadedPage.items);
    const cachedPostById = indexPostsById(listCachedFeedPosts(queryClient));
    const fetchedPostById = indexPostsById(
      fetchedPage.items.filter(
        ({ id }) => !haveFlagsChanged(unconfirmedPostById.get(id), cachedPostById.get(id)),
      ),
    );
    updateCachedPosts(queryClient, (post) =>
      removedIds.has(post.id) ? null : (fetchedPostById.get(post.id) ?? post),
    );
    for (const id of [...removedIds, ...fetchedPostById.keys()]) unconfirmedPostById.delete(id);
  }

  // Each of these lies beyond the end of its fetched page, or had an outdated response.
  await Promise.all([...unconfirmedPostById.keys()].map((postId) => fetchPost(session, postId)));
}
