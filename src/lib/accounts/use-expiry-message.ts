import { useQuery } from '@tanstack/react-query';

import { formatCount } from '@/lib/text/format-text';

import { useAccountManager, useAccountState } from './account-context';
import { getExpiredAccount } from './account-status';

/** Returns what to tell a user whom the server signed out, or null for any other user. */
export function useExpiryMessage(): string | null {
  const accountManager = useAccountManager();
  const expiredAccount = getExpiredAccount(useAccountState());
  const { data: unsentCount = 0 } = useQuery({
    queryKey: ['unsent-post-count', expiredAccount?.id],
    queryFn: () => accountManager.countUnsentPosts(),
    enabled: expiredAccount !== null,
    staleTime: 0,
  });
  if (!expiredAccount) return null;
  const purpose =
    unsentCount > 0
      ? `to send ${formatCount(unsentCount, 'waiting post')}`
      : 'to return to the community';
  return `Sign in again as ${expiredAccount.email} ${purpose}.`;
}
