import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PostDetail } from '@/components/feed/detail/post-detail';
import { PostLoader } from '@/components/feed/detail/post-loader';
import { FeedGate } from '@/components/feed/feed-gate';
import { ScreenHeader } from '@/components/ui/screen-header';

export default function PostDetailRoute(): ReactNode {
  const { id, section } = useLocalSearchParams<{ id: string; section?: string }>();
  return (
    <FeedGate header={<ScreenHeader title="Post" />}>
      <PostLoader postId={id}>
        {(post) => <PostDetail post={post} startsAtComments={section === 'comments'} />}
      </PostLoader>
    </FeedGate>
  );
}
