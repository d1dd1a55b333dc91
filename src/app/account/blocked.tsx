import type { ReactNode } from 'react';

import { SessionGate } from '@/components/accounts/session-gate';
import { BlockedAccountList } from '@/components/feed/blocked-account-list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export default function BlockedAccountsRoute(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Blocked Accounts" />}>
      <SessionGate>
        <BlockedAccountList />
      </SessionGate>
    </Screen>
  );
}
