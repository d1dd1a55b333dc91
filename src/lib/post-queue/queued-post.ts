import type { NewPost } from '@/lib/api/api-types';

/** The public text of a post. */
export type PostContent = Required<Omit<NewPost, 'idempotencyKey' | 'mediaKeys'>>;

export interface PostDraft {
  content: PostContent;
  /** `sourceId` identifies the photo in the notebook. */
  photos: { sourceId: string; uri: string }[];
}

export interface QueuedPhoto {
  sourceId: string;
  /** The queue's own copy. */
  fileName: string;
  /** Null until the photo is uploaded. */
  remoteKey: string | null;
}

/** `retryAt` is in epoch milliseconds. */
export type SendFailure =
  // Retried at `retryAt`, or earlier on a reconnect, on a return to the foreground or by the user.
  | { kind: 'transient'; retryAt: number; backoffMs: number }
  // Retried no earlier than `retryAt`, which comes from the Retry-After header.
  | { kind: 'throttled'; retryAt: number }
  // Retried only by the user.
  | { kind: 'permanent'; userMessage: string };

export interface QueuedPost {
  /** Also the idempotency key. */
  id: string;
  content: PostContent;
  photos: QueuedPhoto[];
  /** True if `createPost` was called and its outcome is unknown. */
  mayBePublished: boolean;
  failure: SendFailure | null;
}

/** Returns true if `post` has the same caption as `draft`, and the same photos in any order. */
export function isDuplicatePost(post: QueuedPost, draft: PostDraft): boolean {
  const sourceIds = new Set(post.photos.map((photo) => photo.sourceId));
  return (
    post.content.caption === draft.content.caption &&
    sourceIds.size === draft.photos.length &&
    draft.photos.every((photo) => sourceIds.has(photo.sourceId))
  );
}
