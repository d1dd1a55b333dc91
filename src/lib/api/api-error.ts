import { logError } from '@/lib/errors/log-error';
import { UserError } from '@/lib/errors/user-error';
import { formatCount } from '@/lib/text/format-text';

import type { ErrorCode } from './api-types';

/** After 'no_response', the server may or may not have processed the request. */
export type ApiErrorCode = ErrorCode | 'no_response';

const OUTDATED_APP_MESSAGE = 'The community couldn’t accept that. Check for an app update.';
const SERVER_FAILURE_MESSAGE = 'The community is having trouble right now. Try again in a moment.';

const USER_MESSAGES: Record<ApiErrorCode, string> = {
  no_response: 'The community can’t be reached. Check your connection and try again.',
  invalid_code: 'That code isn’t right. Check it and try again.',
  code_expired: 'That code no longer works. Ask for a new one.',
  unauthorized: 'You’ve been signed out. Sign in to continue.',
  forbidden: 'Your account isn’t allowed to do that.',
  account_suspended: 'This account is suspended.',
  not_found: 'That’s no longer in the community.',
  author_is_moderator: 'A moderator can’t be suspended.',
  post_deleted: 'This post was deleted.',
  media_in_use: 'One of these photos is already part of another post.',
  media_expired: 'A photo needs to be uploaded again.',
  invalid_image: 'A photo couldn’t be read. Try a different one.',
  image_too_large: 'A photo is too large. Try a different one.',
  payload_too_large: 'That’s too large to send.',
  validation_failed: 'The community couldn’t accept that. Check what you entered.',
  rate_limited: 'That’s too many in a short time. Try again later.',
  malformed_request: OUTDATED_APP_MESSAGE,
  method_not_allowed: OUTDATED_APP_MESSAGE,
  internal_error: SERVER_FAILURE_MESSAGE,
  service_unavailable: SERVER_FAILURE_MESSAGE,
};

interface ApiErrorOptions extends ErrorOptions {
  /** The value of the Retry-After header. */
  retryAfterSeconds?: number;
}

/** A failed `FeedApi` call. `code` selects the text that the user sees; `message` is for logs. */
export class ApiError extends UserError {
  readonly retryAfterSeconds: number | undefined;

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    options: ApiErrorOptions = {},
  ) {
    super(message, buildUserMessage(code, options.retryAfterSeconds), options);
    this.name = 'ApiError';
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

function buildUserMessage(code: ApiErrorCode, retryAfterSeconds: number | undefined): string {
  if (code !== 'rate_limited' || !retryAfterSeconds) return USER_MESSAGES[code];
  const delay = formatCount(Math.ceil(retryAfterSeconds / 60), 'minute');
  return `That’s too many in a short time. Try again in ${delay}.`;
}

export function isApiErrorCode(value: unknown): value is ApiErrorCode {
  return typeof value === 'string' && Object.hasOwn(USER_MESSAGES, value);
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Returns the text to display after `error` made a community action fail. */
export function getApiErrorMessage(error: unknown): string {
  return error instanceof UserError ? error.userMessage : 'Something went wrong. Try again.';
}

/** For background requests, which are expected to fail while the server is unreachable. */
export function logUnlessApiError(operation: string, error: unknown): void {
  if (!(error instanceof ApiError)) logError(operation, error);
}
