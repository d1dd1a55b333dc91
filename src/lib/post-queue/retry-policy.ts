import { ApiError, getApiErrorMessage, hasErrorCode } from '@/lib/api/api-error';
import { UserError } from '@/lib/errors/user-error';

import type { QueuedPost, SendFailure } from './queued-post';

const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 5 * 60_000;

function isPermanentError(error: unknown): boolean {
  const isRetryable = hasErrorCode(
    error,
    'no_response',
    'internal_error',
    'service_unavailable',
    'rate_limited',
    'media_expired',
    // The post is sent after the account signs in again.
    'unauthorized',
  );
  return error instanceof UserError && !isRetryable;
}

/** Decides when to retry after `error` ended an attempt to send `post`. */
export function buildSendFailure({ failure }: QueuedPost, error: unknown): SendFailure {
  if (isPermanentError(error)) return { kind: 'permanent', userMessage: getApiErrorMessage(error) };
  if (error instanceof ApiError && error.retryAfterSeconds) {
    return { kind: 'throttled', retryAt: Date.now() + error.retryAfterSeconds * 1000 };
  }
  const backoffMs =
    failure?.kind === 'transient'
      ? Math.min(failure.backoffMs * 2, MAX_BACKOFF_MS)
      : INITIAL_BACKOFF_MS;
  return { kind: 'transient', backoffMs, retryAt: Date.now() + backoffMs };
}

/**
 * Returns the earliest time to send `post`, in epoch milliseconds. The server limits the account,
 * so a Retry-After for any of `queuedPosts` applies.
 */
export function getSendTime(post: QueuedPost, queuedPosts: QueuedPost[]): number {
  if (post.failure?.kind === 'permanent') return Infinity;
  const throttleEndTimes = queuedPosts.map(({ failure }) =>
    failure?.kind === 'throttled' ? failure.retryAt : 0,
  );
  return Math.max(post.failure?.retryAt ?? 0, ...throttleEndTimes);
}

export function canRetryPost({ failure }: QueuedPost): boolean {
  return failure !== null && failure.kind !== 'throttled';
}

export function clearBackoff(post: QueuedPost): QueuedPost {
  return post.failure?.kind === 'transient' ? { ...post, failure: null } : post;
}
