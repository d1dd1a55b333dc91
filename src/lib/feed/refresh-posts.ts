import type { Session } from '@/lib/accounts/session';
import { hasErrorCode } from '@/lib/api/api-error';
import type { Post, PostPage } from '@/lib/api/api-types';

import { findCachedPost, patchCachedPost, removeCachedPost, removeNewPostIds } from './post-cache';
import { COMMENTS_KEY, NEW_POST_IDS_KEY } from './query-keys';

export type FeedSession = Pick<Session, 'api' | 'queryClient'>;

/** A response is outdated if a like or a save was confirmed while it was in flight. */
export function haveFlagsChanged(
  earlierPost: Post | undefined,
  currentPost: Post | undefined,
): boolean {
  if (!earlierPost || !currentPost) return false;
  return earlierPost.liked !== currentPost.liked || earlierPost.saved !== currentPost.saved;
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
