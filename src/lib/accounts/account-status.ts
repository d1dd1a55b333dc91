import type { AccountState } from './account-manager';

/** 'expired' means that the server rejected the token of `currentAccount`. */
export type AccountStatus =
  'loading' | 'signed_out' | 'expired' | 'suspended' | 'new_member' | 'member';

export function getAccountStatus({
  isLoaded,
  accounts,
  currentAccount,
  session,
}: AccountState): AccountStatus {
  if (!isLoaded) return 'loading';
  if (session?.account.isSuspended) return 'suspended';
  if (session) return session.account.hasAcceptedGuidelines ? 'member' : 'new_member';
  const hasExpired = currentAccount && !accounts.some(({ id }) => id === currentAccount.id);
  return hasExpired ? 'expired' : 'signed_out';
}
