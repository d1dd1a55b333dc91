import type { ReactNode } from 'react';

import { FeedGate } from '@/components/feed/feed-gate';
import { FeedScreen } from '@/components/feed/feed-screen';
import { TabHeader } from '@/components/ui/screen-header';

export default function FeedRoute(): ReactNode {
  return (
    <FeedGate header={<TabHeader title="Feed" />}>
      <FeedScreen />
    </FeedGate>
  );
}
