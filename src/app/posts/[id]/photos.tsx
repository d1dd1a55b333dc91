import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PostGallery } from '@/components/feed/detail/post-gallery';
import { PostLoader } from '@/components/feed/detail/post-loader';
import { FeedGate } from '@/components/feed/feed-gate';
import { ScreenHeader } from '@/components/ui/screen-header';

export default function PostPhotosRoute(): ReactNode {
  const { id, photoIndex } = useLocalSearchParams<{ id: string; photoIndex?: string }>();
  return (
    <FeedGate header={<ScreenHeader title="Post" />}>
      <PostLoader postId={id}>
        {(post) => <PostGallery post={post} initialIndex={Number(photoIndex) || 0} />}
      </PostLoader>
    </FeedGate>
  );
}
