import type { ReactNode } from 'react';

import { AccountManagerContext } from '@/lib/accounts/account-context';
import { useOpenAccounts } from '@/lib/accounts/use-open-accounts';

/** Renders `children` at once: the notebook never waits for the accounts. */
export function CommunityProvider({ children }: { children: ReactNode }): ReactNode {
  return <AccountManagerContext value={useOpenAccounts()}>{children}</AccountManagerContext>;
}
