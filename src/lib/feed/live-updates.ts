import { logUnlessApiError } from '@/lib/api/api-error';
import type { PostEvent, PostEventName } from '@/lib/api/api-types';

import { addNewPostIds, findCachedPost, removeCachedPost, setFeedError } from './post-cache';
import { COMMENTS_KEY, FILTERED_POSTS_KEY, POST_DETAILS_KEY, SAVED_POSTS_KEY } from './query-keys';
import { refreshPost, type FeedSession } from './refresh-posts';
import { synchronizeFeed } from './synchronize-feed';

/** The changes to a post within this interval cause one request. */
export const REFRESH_DELAY_MS = 500;

/** Missed changes are fetched when the socket connects, or after this time without it. */
export const CONNECTION_TIMEOUT_MS = 5000;

const KEYS_REFETCHED_ON_CONNECT = [
  SAVED_POSTS_KEY,
  FILTERED_POSTS_KEY,
  POST_DETAILS_KEY,
  COMMENTS_KEY,
];

/** Opens the socket and applies its events to the cache. Returns the function that closes it. */
function startLiveUpdates(session: FeedSession): () => void {
  const { api, queryClient } = session;
  const timeoutByPostId = new Map<string, ReturnType<typeof setTimeout>>();
  let synchronizationController: AbortController | undefined;

  function scheduleRefresh(postId: string): void {
    if (timeoutByPostId.has(postId) || !findCachedPost(queryClient, postId)) return;
    const timeout = setTimeout(() => {
      timeoutByPostId.delete(postId);
      refreshPost(session, postId).catch((error) => logUnlessApiError('refreshPost', error));
    }, REFRESH_DELAY_MS);
    timeoutByPostId.set(postId, timeout);
  }

  function applyEvent(name: PostEventName, { postId }: PostEvent): void {
    switch (name) {
      case 'post.created':
        return addNewPostIds(queryClient, [postId]);
      case 'post.changed':
        return scheduleRefresh(postId);
      case 'post.removed':
        return removeCachedPost(queryClient, postId);
    }
  }

  function restartSynchronization(): void {
    synchronizationController?.abort();
    synchronizationController = new AbortController();
    const { signal } = synchronizationController;
    synchronizeFeed(session, signal).catch((error: Error) => {
      if (!signal.aborted) setFeedError(queryClient, error);
    });
  }

  function fetchMissedChanges(): void {
    clearTimeout(connectionTimeout);
    restartSynchronization();
    for (const queryKey of KEYS_REFETCHED_ON_CONNECT) {
      void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }
  }

  const connectionTimeout = setTimeout(fetchMissedChanges, CONNECTION_TIMEOUT_MS);
  const closeSocket = api.subscribeToPosts({ onEvent: applyEvent, onConnect: fetchMissedChanges });
  return () => {
    closeSocket();
    synchronizationController?.abort();
    clearTimeout(connectionTimeout);
    for (const timeout of timeoutByPostId.values()) clearTimeout(timeout);
  };
}

const connectionByApi = new WeakMap<object, { referenceCount: number; stop: () => void }>();

/** Shares one socket among the screens of a session. It closes when the last one releases it. */
export function retainLiveUpdates(session: FeedSession): () => void {
  const connection = connectionByApi.get(session.api) ?? {
    referenceCount: 0,
    stop: startLiveUpdates(session),
  };
  connectionByApi.set(session.api, connection);
  connection.referenceCount += 1;
  return () => {
    connection.referenceCount -= 1;
    if (connection.referenceCount > 0) return;
    connection.stop();
    connectionByApi.delete(session.api);
  };
}
