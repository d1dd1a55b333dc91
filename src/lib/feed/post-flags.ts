import type { QueryClient } from '@tanstack/react-query';

import { patchCachedPost } from './post-cache';
import { PENDING_FLAGS_KEY, SAVED_POSTS_KEY } from './query-keys';
import type { FeedSession } from './refresh-posts';

export type PostFlag = 'liked' | 'saved';

/** The values that the user chose and the server has not confirmed, by `getFlagKey`. */
export type PendingFlags = Record<string, boolean | undefined>;

export function getFlagKey(postId: string, flag: PostFlag): string {
  return `${postId}/${flag}`;
}

function readPendingFlag(queryClient: QueryClient, flagKey: string): boolean | undefined {
  return queryClient.getQueryData<PendingFlags>(PENDING_FLAGS_KEY)?.[flagKey];
}

function writePendingFlag(
  queryClient: QueryClient,
  flagKey: string,
  value: boolean | undefined,
): void {
  queryClient.setQueryData<PendingFlags>(PENDING_FLAGS_KEY, (flags) => ({
    ...flags,
    [flagKey]: value,
  }));
}

async function sendLiked(
  { api, queryClient }: FeedSession,
  postId: string,
  liked: boolean,
): Promise<void> {
  const likeState = await (liked ? api.likePost(postId) : api.unlikePost(postId));
  patchCachedPost(queryClient, postId, likeState);
}

async function sendSaved(
  { api, queryClient }: FeedSession,
  postId: string,
  saved: boolean,
): Promise<void> {
  await (saved ? api.savePost(postId) : api.unsavePost(postId));
  patchCachedPost(queryClient, postId, { saved });
  void queryClient.invalidateQueries({ queryKey: SAVED_POSTS_KEY });
}

/**
 * Records `value` as pending and sends it. One request per flag is in flight: a call during it only
 * replaces the pending value, which is sent next. Rejects if the request for the last value fails.
 */
export async function setPostFlag(
  session: FeedSession,
  postId: string,
  flag: PostFlag,
  value: boolean,
): Promise<void> {
  const { queryClient } = session;
  const flagKey = getFlagKey(postId, flag);
  const isRequestInFlight = readPendingFlag(queryClient, flagKey) !== undefined;
  writePendingFlag(queryClient, flagKey, value);
  if (isRequestInFlight) return;

  const sendFlag = flag === 'liked' ? sendLiked : sendSaved;
  const [result] = await Promise.allSettled([sendFlag(session, postId, value)]);

  const wasReversed = readPendingFlag(queryClient, flagKey) === !value;
  writePendingFlag(queryClient, flagKey, undefined);
  if (wasReversed) return setPostFlag(session, postId, flag, !value);
  if (result.status === 'rejected') throw result.reason;
}
