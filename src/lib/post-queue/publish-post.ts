import { hasErrorCode } from '@/lib/api/api-error';
import type { Post } from '@/lib/api/api-types';
import type { FeedApi } from '@/lib/api/feed-api';
import { UserError } from '@/lib/errors/user-error';

import type { QueueStorage } from './queue-storage';
import type { QueuedPost } from './queued-post';

interface PublishContext {
  api: FeedApi;
  storage: QueueStorage;
  signal: AbortSignal;
  /** Stores `changes`, so that the next attempt continues from them, also after a restart. */
  saveChanges: (changes: Partial<QueuedPost>) => Promise<void>;
  /** `fraction` covers all the photos, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Makes one attempt to upload the remaining photos of `post` and create it. */
export async function publishPost(post: QueuedPost, context: PublishContext): Promise<Post> {
  const { api, signal, saveChanges } = context;
  const mediaKeys = await uploadPhotos(post, context);
  await saveChanges({ mayBePublished: true });
  if (signal.aborted) throw new Error(`publishing post ${post.id} was aborted`);
  try {
    return await api.createPost({ ...post.content, idempotencyKey: post.id, mediaKeys });
  } catch (error) {
    if (hasErrorCode(error, 'media_expired')) {
      await saveChanges({ photos: post.photos.map((photo) => ({ ...photo, remoteKey: null })) });
    }
    const isRefusal = !hasErrorCode(error, 'no_response', 'internal_error', 'service_unavailable');
    if (isRefusal) await saveChanges({ mayBePublished: post.mayBePublished });
    throw error;
  }
}

async function uploadPhotos(post: QueuedPost, context: PublishContext): Promise<string[]> {
  const { api, storage, signal, saveChanges, onProgress } = context;
  const photos = [...post.photos];
  for (const [index, photo] of post.photos.entries()) {
    if (photo.remoteKey !== null) continue;
    if (!(await storage.hasPhoto(photo))) {
      throw new UserError(
        `queued photo ${photo.fileName} does not exist`,
        'A photo for this post is missing. Discard the post and share the piece again.',
      );
    }
    if (signal.aborted) throw new Error(`uploading post ${post.id} was aborted`);
    onProgress(index / photos.length);
    const { remoteKey } = await api.uploadMedia(storage.getPhotoUri(photo), {
      signal,
      onProgress: (fraction) => onProgress((index + fraction) / photos.length),
    });
    photos[index] = { ...photo, remoteKey };
    await saveChanges({ photos: [...photos] });
  }
  onProgress(1);
  return photos.flatMap((photo) => photo.remoteKey ?? []);
}
