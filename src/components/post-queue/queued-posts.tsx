import type { ReactNode } from 'react';

import { useQueuedPosts } from '@/lib/accounts/use-queued-posts';

import { QueuedPostCard } from './queued-post-card';

/** The active account's unsent posts, newest first like the Feed below them. */
export function QueuedPosts(): ReactNode {
  return useQueuedPosts()
    .map((post) => <QueuedPostCard key={post.id} post={post} />)
    .reverse();
}
