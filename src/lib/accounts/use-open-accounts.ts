import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { logError } from '@/lib/errors/log-error';
import { useServices } from '@/lib/services/services-context';

import { AccountManager } from './account-manager';

/** Restores the accounts, and brings the active one up to date whenever the app becomes active. */
export function useOpenAccounts(): AccountManager {
  const services = useServices();
  const [accountManager] = useState(() => new AccountManager(services));

  useEffect(() => {
    accountManager.open().then(
      () => accountManager.refreshAccount(),
      (error: unknown) => logError('AccountManager.open', error),
    );
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      accountManager.store.getState().session?.postQueue.resumeSending();
      void accountManager.refreshAccount();
    });
    return () => {
      subscription.remove();
      void accountManager.close();
    };
  }, [accountManager]);

  return accountManager;
}
