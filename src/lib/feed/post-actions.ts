import type { Comment, Profile } from '@/lib/api/api-types';

import { updatePagedItems } from './paged-queries';
import { removeCachedPost, updateCachedPosts } from './post-cache';
import { BLOCKED_ACCOUNTS_KEY, COMMENTS_KEY, POST_DETAILS_KEY } from './query-keys';
import type { FeedSession } from './refresh-posts';

export async function deletePost({ api, queryClient }: FeedSession, postId: string): Promise<void> {
  await api.deletePost(postId);
  removeCachedPost(queryClient, postId);
}

/** Blocks `authorId`, and removes that account's posts and comments in place. */
export async function blockAuthor(
  { api, queryClient }: FeedSession,
  authorId: string,
): Promise<void> {
  await api.blockAccount(authorId);
  updateCachedPosts(queryClient, (post) => (post.author.id === authorId ? null : post));
  updatePagedItems<Comment>(queryClient, COMMENTS_KEY, (comment) =>
    comment.author.id === authorId ? null : comment,
  );
  void queryClient.invalidateQueries({ queryKey: BLOCKED_ACCOUNTS_KEY });
  // `commentCount` excludes the comments of blocked accounts.
  void queryClient.invalidateQueries({ queryKey: POST_DETAILS_KEY });
}

export async function unblockAuthor(
  { api, queryClient }: FeedSession,
  authorId: string,
): Promise<void> {
  await api.unblockAccount(authorId);
  updatePagedItems<Profile>(queryClient, BLOCKED_ACCOUNTS_KEY, (profile) =>
    profile.id === authorId ? null : profile,
  );
  void queryClient.invalidateQueries();
}
