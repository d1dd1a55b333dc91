import { useMemo, type ReactNode } from 'react';

import { useSession } from '@/lib/accounts/session-context';
import type { Photo, Post } from '@/lib/api/api-types';
import type { MediaSource } from '@/lib/api/feed-api';
import { openPostPhoto } from '@/lib/feed/feed-navigation';

import { PhotoCarousel } from './photo-carousel';

interface PhotoWithSources extends Photo {
  source: MediaSource;
  thumbnailSource: MediaSource;
}

/** Adds to each of `photos` the sources that the active account loads it from. */
export function usePhotoSources(photos: Photo[]): PhotoWithSources[] {
  const { api } = useSession();
  return useMemo(
    () =>
      photos.map((photo) => ({
        ...photo,
        source: api.getMediaSource(photo.key, 'full'),
        thumbnailSource: api.getMediaSource(photo.key, 'thumbnail'),
      })),
    [api, photos],
  );
}

export function PostPhotos({ post }: { post: Post }): ReactNode {
  const photos = usePhotoSources(post.photos);
  return (
    <PhotoCarousel
      photos={photos}
      onPhotoPress={(photoIndex) => openPostPhoto(post.id, photoIndex)}
    />
  );
}
