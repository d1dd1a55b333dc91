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

/** Decides when to retry after `error` ended failed attempt number `attemptCount`. */
export function buildSendFailure(error: unknown, attemptCount: number): SendFailure {
  const failure = { userMessage: getApiErrorMessage(error), attemptCount };
  if (isPermanentError(error)) return { ...failure, kind: 'permanent', retryAt: null };
  if (error instanceof ApiError && error.retryAfterSeconds) {
    return { ...failure, kind: 'throttled', retryAt: Date.now() + error.retryAfterSeconds * 1000 };
  }
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (attemptCount - 1), MAX_BACKOFF_MS);
  return { ...failure, kind: 'transient', retryAt: Date.now() + backoffMs };
}

/** Returns the earliest time to send `post`, in epoch milliseconds. */
export function getSendTime({ failure }: QueuedPost): number {
  return failure ? (failure.retryAt ?? Infinity) : 0;
}

export function clearBackoff(post: QueuedPost): QueuedPost {
  return post.failure?.kind === 'transient' ? { ...post, failure: null } : post;
}
