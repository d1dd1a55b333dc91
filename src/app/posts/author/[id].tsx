import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AuthorPostList } from '@/components/feed/author-post-list';
import { FeedStackScreen } from '@/components/feed/feed-gate';

export default function AuthorPostsRoute(): ReactNode {
  const { id, displayName = 'Posts' } = useLocalSearchParams<{
    id: string;
    displayName?: string;
  }>();
  return (
    <FeedStackScreen title={displayName}>
      <AuthorPostList authorId={id} />
    </FeedStackScreen>
  );
}
