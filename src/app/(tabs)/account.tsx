import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AccountExitActions } from '@/components/accounts/account-exit-actions';
import { AccountSummary } from '@/components/accounts/account-summary';
import { CommunityLinks } from '@/components/accounts/community-links';
import { DeviceAccounts } from '@/components/accounts/device-accounts';
import { SessionGate } from '@/components/accounts/session-gate';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { useAccountState } from '@/lib/accounts/account-context';

export default function AccountRoute(): ReactNode {
  const { session } = useAccountState();
  return (
    <Screen header={<TabHeader title="Account" />}>
      <ScreenScrollView>
        <AccountSummary />
        <ListGroup title="On this phone">
          <ListRow
            icon="shield-checkmark-outline"
            title="Backup"
            subtitle="Export or import your notebook"
            onPress={() => router.navigate('/backup')}
          />
          <ListRow
            icon="options-outline"
            title="Settings"
            subtitle="Units for size, weight and heat"
            onPress={() => router.navigate('/settings')}
          />
          <ListRow
            icon="information-circle-outline"
            title="About"
            subtitle="Privacy, guidelines and contact"
            onPress={() => router.navigate('/about')}
          />
        </ListGroup>
        <SessionGate fallback={null}>
          <CommunityLinks />
        </SessionGate>
        <DeviceAccounts />
        {session && <AccountExitActions key={session.id} session={session} />}
      </ScreenScrollView>
    </Screen>
  );
}
