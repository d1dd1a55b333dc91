import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '@/lib/accounts/session-context';
import type { Profile } from '@/lib/api/api-types';

import { buildPagedQuery } from './paged-queries';
import { blockAuthor, unblockAuthor } from './post-actions';
import { BLOCKED_ACCOUNTS_KEY } from './query-keys';
import { usePagedList, type PagedList } from './use-paged-list';

export function useBlockedAccounts(): PagedList<Profile> {
  const { api } = useSession();
  return usePagedList({
    ...buildPagedQuery(BLOCKED_ACCOUNTS_KEY, (cursor) => api.listBlockedAccounts({ cursor })),
    gcTime: 0,
  });
}

export function useUnblockAccount(profile: Profile): UseMutationResult<void, Error, void> {
  const session = useSession();

  function showUndoToast(): void {
    session.showToast({
      message: `${profile.displayName} is unblocked`,
      action: {
        label: 'Undo',
        onPress: () => void blockAuthor(session, profile.id).catch(session.showError),
      },
    });
  }

  return useMutation(
    {
      mutationFn: () => unblockAuthor(session, profile.id),
      onSuccess: showUndoToast,
      onError: session.showError,
    },
    session.queryClient,
  );
}
