import type { Session } from '@/lib/accounts/session';
import { hasErrorCode } from '@/lib/api/api-error';
import type { Post, PostPage } from '@/lib/api/api-types';

import { listPagedItems, type PagedData } from './paged-queries';
import {
  addNewPostIds,
  findCachedPost,
  listCachedFeedPosts,
  patchCachedPost,
  removeCachedPost,
  removeNewPostIds,
  updateCachedPosts,
} from './post-cache';
import { COMMENTS_KEY, FEED_KEY, NEW_POST_IDS_KEY } from './query-keys';

export type FeedSession = Pick<Session, 'api' | 'queryClient'>;

/** A response is outdated if a like or a save was confirmed while it was in flight. */
function haveFlagsChanged(earlierPost: Post | undefined, currentPost: Post | undefined): boolean {
  if (!earlierPost || !currentPost) return false;
  return earlierPost.liked !== currentPost.liked || earlierPost.saved !== currentPost.saved;
}

function indexPostsById(posts: Post[]): Map<string, Post> {
  return new Map(posts.map((post) => [post.id, post]));
}

/** Fetches a post and updates its cached copies. Returns null if it is deleted or not visible. */
export async function fetchPost(
  { api, queryClient }: FeedSession,
  postId: string,
): Promise<Post | null> {
  const earlierPost = findCachedPost(queryClient, postId);
  try {
    const post = await api.getPost(postId);
    if (haveFlagsChanged(earlierPost, findCachedPost(queryClient, postId))) {
      return await fetchPost({ api, queryClient }, postId);
    }
    patchCachedPost(queryClient, postId, post);
    return post;
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
    removeCachedPost(queryClient, postId);
    return null;
  }
}

/** Updates the cached copies of a post, and its comments if they are on screen. */
export async function refreshPost(session: FeedSession, postId: string): Promise<void> {
  const post = await fetchPost(session, postId);
  if (post) await session.queryClient.invalidateQueries({ queryKey: [...COMMENTS_KEY, postId] });
}

/** Fetches a page of the Feed. A first page supersedes the new posts announced before it. */
export async function fetchFeedPage(
  { api, queryClient }: FeedSession,
  cursor: string | null,
): Promise<PostPage> {
  const announcedIds = queryClient.getQueryData<string[]>(NEW_POST_IDS_KEY) ?? [];
  const page = await api.listPosts({ cursor });
  if (cursor === null) removeNewPostIds(queryClient, announcedIds);
  return page;
}

/** Returns the ids in the server's `firstPage` that are missing above the end of `loadedPosts`. */
function findNewPostIds(firstPage: Post[], loadedPosts: Post[]): string[] {
  const loadedIds = new Set(loadedPosts.map((post) => post.id));
  const pageIds = firstPage.map((post) => post.id);
  const lastLoadedIndex = pageIds.findLastIndex((id) => loadedIds.has(id));
  const candidateIds = lastLoadedIndex === -1 ? pageIds : pageIds.slice(0, lastLoadedIndex);
  return candidateIds.filter((id) => !loadedIds.has(id));
}

/** Applies the changes that the Feed missed. Unlike a refetch, it inserts and reorders nothing. */
export async function synchronizeFeed(session: FeedSession): Promise<void> {
  const { api, queryClient } = session;
  const feed = queryClient.getQueryData<PagedData<Post>>(FEED_KEY);
  if (!feed) return queryClient.refetchQueries({ queryKey: FEED_KEY });

  const loadedPosts = listPagedItems(feed);
  const unconfirmedPostById = indexPostsById(loadedPosts);
  for (const cursor of feed.pageParams) {
    const { items } = await api.listPosts({ cursor });
    if (cursor === null) addNewPostIds(queryClient, findNewPostIds(items, loadedPosts));
    const cachedPostById = indexPostsById(listCachedFeedPosts(queryClient));
    const fetchedPostById = indexPostsById(
      items.filter(
        ({ id }) => !haveFlagsChanged(unconfirmedPostById.get(id), cachedPostById.get(id)),
      ),
    );
    updateCachedPosts(queryClient, (post) => fetchedPostById.get(post.id) ?? post);
    for (const postId of fetchedPostById.keys()) unconfirmedPostById.delete(postId);
  }

  // Each of these was removed, was displaced from the first page, or had an outdated response.
  await Promise.all([...unconfirmedPostById.keys()].map((postId) => fetchPost(session, postId)));
}
