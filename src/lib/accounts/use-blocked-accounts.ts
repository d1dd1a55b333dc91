import {
  useInfiniteQuery,
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { Profile, ProfilePage } from '@/lib/api/api-types';
import { showToast } from '@/lib/feedback/toast';

import { useSession } from './session-context';

export function useBlockedAccounts(): UseInfiniteQueryResult<Profile[]> {
  const { api, queryClient } = useSession();
  return useInfiniteQuery(
    {
      queryKey: ['blocked-accounts'],
      queryFn: ({ pageParam }: { pageParam: string | null }) =>
        api.listBlockedAccounts({ cursor: pageParam }),
      initialPageParam: null,
      getNextPageParam: (page: ProfilePage) => page.nextCursor,
      select: ({ pages }) => pages.flatMap((page) => page.items),
      // Accounts are blocked on other screens, so each visit loads the list again.
      gcTime: 0,
    },
    queryClient,
  );
}

export function useUnblockAccount(profile: Profile): UseMutationResult<void, Error, void> {
  const { api, queryClient, showError } = useSession();

  function blockAgain(): void {
    api.blockAccount(profile.id).then(() => queryClient.invalidateQueries(), showError);
  }

  return useMutation(
    {
      mutationFn: () => api.unblockAccount(profile.id),
      onSuccess: () => {
        showToast({
          message: `${profile.displayName} is unblocked`,
          action: { label: 'Undo', onPress: blockAgain },
        });
        return queryClient.invalidateQueries();
      },
      onError: showError,
    },
    queryClient,
  );
}
