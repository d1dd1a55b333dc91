import type { ReactNode } from 'react';

import { BlockedAccountList } from '@/components/accounts/blocked-account-list';
import { SessionGate } from '@/components/accounts/session-gate';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export default function BlockedAccountsRoute(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Blocked accounts" />}>
      <SessionGate>
        <BlockedAccountList />
      </SessionGate>
    </Screen>
  );
}
