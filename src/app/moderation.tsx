import type { ReactNode } from 'react';

import { FeedStackScreen } from '@/components/feed/feed-gate';
import { ModerationQueue } from '@/components/moderation/moderation-queue';

export default function ModerationRoute(): ReactNode {
  return (
    <FeedStackScreen title="Moderation">
      <ModerationQueue />
    </FeedStackScreen>
  );
}
