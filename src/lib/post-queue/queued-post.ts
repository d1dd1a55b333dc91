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

export interface SendFailure {
  /**
   * What ends the wait. 'transient': `retryAt`, a reconnect or the app returning to the foreground.
   * 'throttled': `retryAt` only. 'permanent': nothing but the user.
   */
  kind: 'transient' | 'throttled' | 'permanent';
  userMessage: string;
  /** The number of consecutive failed attempts. */
  attemptCount: number;
  /** In epoch milliseconds. Null if `kind` is 'permanent'. */
  retryAt: number | null;
}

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
