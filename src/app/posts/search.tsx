import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FeedStackScreen } from '@/components/feed/feed-gate';
import { PostSearch } from '@/components/feed/post-search';

export default function PostSearchRoute(): ReactNode {
  const { text = '' } = useLocalSearchParams<{ text?: string }>();
  return (
    <FeedStackScreen title="Search the Feed">
      <PostSearch initialText={text} />
    </FeedStackScreen>
  );
}
