import { router } from 'expo-router';

import { confirmDestructiveAction } from '@/components/ui/choice-dialog';
import { useAccountManager } from '@/lib/accounts/account-context';
import type { AccountManager } from '@/lib/accounts/account-manager';
import type { Account } from '@/lib/api/api-types';
import { showToast, showWriteError } from '@/lib/feedback/toast';
import { formatCount } from '@/lib/text/format-text';

/** Calls `changeAccount`, after a confirmation if it would discard unsent posts. */
async function confirmAccountChange(
  accountManager: AccountManager,
  confirmLabel: string,
  changeAccount: () => Promise<void>,
): Promise<void> {
  const unsentCount = await accountManager.countUnsentPosts();
  const { currentAccount } = accountManager.store.getState();
  if (unsentCount === 0 || !currentAccount) return changeAccount();
  confirmDestructiveAction({
    title: `Discard ${formatCount(unsentCount, 'unsent post')}?`,
    message: `Posts queued by ${currentAccount.displayName} won’t be sent. The pieces and photos stay in your notebook.`,
    confirmLabel,
    onConfirm: () => void changeAccount().catch(showWriteError),
  });
}

export function useSwitchAccount(): (account: Account) => void {
  const accountManager = useAccountManager();

  async function activateAccount(account: Account): Promise<void> {
    await accountManager.activateAccount(account.id);
    if (account.hasAcceptedGuidelines) {
      showToast({ message: `Signed in as ${account.displayName}` });
    } else router.navigate('/account/welcome');
    await accountManager.refreshAccount();
  }

  return (account) => {
    const changeAccount = (): Promise<void> => activateAccount(account);
    // An account that signs in again keeps its unsent posts.
    if (account.id === accountManager.store.getState().currentAccount?.id) {
      changeAccount().catch(showWriteError);
    } else {
      confirmAccountChange(accountManager, 'Discard and switch', changeAccount).catch(
        showWriteError,
      );
    }
  };
}

export function useSignOut(): (account: Account) => void {
  const accountManager = useAccountManager();

  async function signOut(account: Account): Promise<void> {
    await accountManager.signOut(account.id);
    showToast({ message: 'Signed out. Your notebook is still here.' });
  }

  return (account) => {
    confirmAccountChange(accountManager, 'Discard and sign out', () => signOut(account)).catch(
      showWriteError,
    );
  };
}
