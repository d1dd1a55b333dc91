import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Account } from '@/lib/api/api-types';
import { useServices } from '@/lib/services/services-context';

import { useAccountManager } from './account-context';

/** Asks the server to email a sign-in code to an address. */
export function useRequestCode(): UseMutationResult<void, Error, string> {
  const { createFeedApi } = useServices();
  return useMutation({ mutationFn: (email: string) => createFeedApi(null).requestCode(email) });
}

/** Exchanges a code for a token, and adds its account to this device. */
export function useVerifyCode(email: string): UseMutationResult<Account, Error, string> {
  const { createFeedApi } = useServices();
  const accountManager = useAccountManager();
  return useMutation({
    mutationFn: async (code: string) => {
      const signInResult = await createFeedApi(null).verifyCode(email, code);
      await accountManager.addAccount(signInResult);
      return signInResult.account;
    },
  });
}
