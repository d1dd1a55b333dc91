import { ApiError } from '@/lib/api/api-error';
import type { Account, Photo, UploadedMedia } from '@/lib/api/api-types';

import type { MediaRecord, StoredImage } from './fake-records';
import type { FakeStore } from './fake-store';

export function storeUpload(store: FakeStore, owner: Account, image: StoredImage): UploadedMedia {
  const remoteKey = store.generateId();
  store.mediaByKey.set(remoteKey, { ...image, owner, isAttached: false });
  return { remoteKey, width: image.width, height: image.height };
}

/** Marks all of `keys` as attached, or throws and marks none. */
export function claimUploads(store: FakeStore, owner: Account, keys: string[]): Photo[] {
  const uploads = keys.map((key) => ({ key, media: getUnattachedUpload(store, owner, key) }));
  for (const { media } of uploads) media.isAttached = true;
  return uploads.map(({ key, media }) => ({ key, width: media.width, height: media.height }));
}

function getUnattachedUpload(store: FakeStore, owner: Account, key: string): MediaRecord {
  const media = store.mediaByKey.get(key);
  if (!media) throw new ApiError('media_expired', `media ${key} has expired or never existed`);
  if (media.owner !== owner) throw new ApiError('forbidden', `media ${key} has another owner`);
  if (media.isAttached) throw new ApiError('media_in_use', `media ${key} is already attached`);
  return media;
}
