import type { ReactNode } from 'react';

import { usePhotoSources } from '@/components/feed/post-photos';
import { Gallery } from '@/components/media/viewer/gallery';
import type { Post } from '@/lib/api/api-types';

interface PostGalleryProps {
  post: Post;
  initialIndex: number;
}

export function PostGallery({ post, initialIndex }: PostGalleryProps): ReactNode {
  const items = usePhotoSources(post.photos).map(({ key, source, width, height }) => ({
    id: key,
    source,
    widthPx: width,
    heightPx: height,
  }));
  return <Gallery items={items} initialIndex={initialIndex} />;
}
