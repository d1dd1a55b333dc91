import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AccountManager, AccountState } from './account-manager';

export const AccountManagerContext = createContext<AccountManager | null>(null);

export function useAccountManager(): AccountManager {
  const accountManager = use(AccountManagerContext);
  if (!accountManager) throw new Error('useAccountManager requires a CommunityProvider');
  return accountManager;
}

export function useAccountState(): AccountState {
  return useStore(useAccountManager().store);
}
