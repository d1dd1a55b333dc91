import { useStore } from 'zustand';

import type { QueuedPost } from '@/lib/post-queue/queued-post';

import { useSession } from './session-context';

export function useQueuedPosts(): QueuedPost[] {
  return useStore(useSession().postQueue.store, (state) => state.posts);
}

/** Returns the uploaded fraction of a queued post, or null if it is not being sent. */
export function useUploadProgress(postId: string): number | null {
  return useStore(useSession().postQueue.store, ({ progress }) =>
    progress?.postId === postId ? progress.fraction : null,
  );
}
