import type { Account } from '@/lib/api/api-types';

import type { AccountState } from './account-manager';
import type { AccountList } from './account-storage';

export type AccountStatus = 'loading' | 'signed_out' | 'suspended' | 'new_member' | 'member';

export function getAccountStatus({ isLoading, session }: AccountState): AccountStatus {
  if (!session) return isLoading ? 'loading' : 'signed_out';
  if (session.account.isSuspended) return 'suspended';
  return session.account.hasAcceptedGuidelines ? 'member' : 'new_member';
}

/** Returns the account to display as active. Unlike `session`, it stays set during a switch. */
export function getActiveAccount(state: AccountState): Account | null {
  return getAccountStatus(state) === 'signed_out' ? null : state.currentAccount;
}

/** Returns the account that was active until the server rejected its token, or null. */
export function getExpiredAccount({ accounts, currentAccount }: AccountList): Account | null {
  return accounts.some(({ id }) => id === currentAccount?.id) ? null : currentAccount;
}
