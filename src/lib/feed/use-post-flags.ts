import { skipToken, useQuery } from '@tanstack/react-query';

import { useSession } from '@/lib/accounts/session-context';
import type { Post } from '@/lib/api/api-types';
import { showToast } from '@/lib/feedback/toast';

import { getFlagKey, setPostFlag, type PendingFlags, type PostFlag } from './post-flags';
import { PENDING_FLAGS_KEY } from './query-keys';

/** Returns the value to display, which is the pending one if there is one, and its setter. */
function usePostFlag(post: Post, flag: PostFlag): [boolean, (value: boolean) => void] {
  const session = useSession();
  const { data: pendingValue } = useQuery<PendingFlags, Error, boolean | undefined>(
    {
      queryKey: PENDING_FLAGS_KEY,
      queryFn: skipToken,
      select: (flags) => flags[getFlagKey(post.id, flag)],
    },
    session.queryClient,
  );
  function setValue(value: boolean): void {
    setPostFlag(session, post.id, flag, value).catch(session.showError);
  }
  return [pendingValue ?? post[flag], setValue];
}

export function usePostLike(post: Post): {
  isLiked: boolean;
  likeCount: number;
  toggleLike: () => void;
} {
  const [isLiked, setIsLiked] = usePostFlag(post, 'liked');
  return {
    isLiked,
    likeCount: post.likeCount - Number(post.liked) + Number(isLiked),
    toggleLike: () => setIsLiked(!isLiked),
  };
}

export function usePostSave(post: Post): { isSaved: boolean; toggleSave: () => void } {
  const [isSaved, setIsSaved] = usePostFlag(post, 'saved');
  function toggleSave(): void {
    setIsSaved(!isSaved);
    if (!isSaved) return;
    showToast({
      message: 'Removed from Saved',
      action: { label: 'Undo', onPress: () => setIsSaved(true) },
    });
  }
  return { isSaved, toggleSave };
}
