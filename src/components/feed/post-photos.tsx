import { useMemo, type ReactNode } from 'react';

import { useSession } from '@/lib/accounts/session-context';
import type { MediaSize, Photo, Post } from '@/lib/api/api-types';
import { openPostPhoto } from '@/lib/feed/feed-navigation';

import { PhotoCarousel, type CarouselPhoto } from './photo-carousel';

/** Adds to each of `photos` the source that the active account loads it from. */
export function usePhotoSources(
  photos: Photo[],
  size: MediaSize = 'full',
): (Photo & CarouselPhoto)[] {
  const { api } = useSession();
  return useMemo(
    () => photos.map((photo) => ({ ...photo, source: api.getMediaSource(photo.key, size) })),
    [api, photos, size],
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
