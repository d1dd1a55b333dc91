import type { Session } from '@/lib/accounts/session';
import { hasErrorCode } from '@/lib/api/api-error';
import type { Post, PostPage } from '@/lib/api/api-types';

import { listPagedItems, type PagedData } from './paged-queries';
import {
  addNewPostIds,
  listCachedFeedPosts,
  patchCachedPost,
  removeCachedPost,
  removeNewPostIds,
  updateCachedPosts,
} from './post-cache';
import { COMMENTS_KEY, FEED_KEY, NEW_POST_IDS_KEY } from './query-keys';

export type FeedSession = Pick<Session, 'api' | 'queryClient'>;

/** Omits `saved`: no event follows a save, so an older response could undo one for good. */
function pickLiveFields({ saved, ...liveFields }: Post): Partial<Post> {
  return liveFields;
}

/** Fetches a post and updates its cached copies. Returns null if it is deleted or not visible. */
export async function fetchPost(
  { api, queryClient }: FeedSession,
  postId: string,
): Promise<Post | null> {
  try {
    const post = await api.getPost(postId);
    patchCachedPost(queryClient, postId, pickLiveFields(post));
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
  const unconfirmedIds = new Set(loadedPosts.map((post) => post.id));
  for (const cursor of feed.pageParams) {
    const { items } = await api.listPosts({ cursor });
    if (cursor === null) addNewPostIds(queryClient, findNewPostIds(items, loadedPosts));
    const fieldsById = new Map(items.map((post) => [post.id, pickLiveFields(post)]));
    updateCachedPosts(queryClient, (post) =>
      fieldsById.has(post.id) ? { ...post, ...fieldsById.get(post.id) } : post,
    );
    for (const post of items) unconfirmedIds.delete(post.id);
  }

  // Each of these was removed, or was displaced from the first page by newer posts.
  const unconfirmedPosts = listCachedFeedPosts(queryClient).filter(({ id }) =>
    unconfirmedIds.has(id),
  );
  await Promise.all(unconfirmedPosts.map((post) => fetchPost(session, post.id)));
}
