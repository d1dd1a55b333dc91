import type { ReactNode } from 'react';

import { FeedStackScreen } from '@/components/feed/feed-gate';
import { SavedPostList } from '@/components/feed/saved-post-list';

export default function SavedPostsRoute(): ReactNode {
  return (
    <FeedStackScreen title="Saved">
      <SavedPostList />
    </FeedStackScreen>
  );
}
