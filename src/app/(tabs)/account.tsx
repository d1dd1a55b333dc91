import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListGroup, ListRow } from '@/components/ui/list';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';

export default function AccountRoute(): ReactNode {
  return (
    <Screen header={<TabHeader title="Account" />}>
      <ScreenScrollView>
        <ListGroup title="On this phone">
          <ListRow
            icon="shield-checkmark-outline"
            title="Backup"
            subtitle="Export or import your notebook"
            onPress={() => router.push('/backup')}
          />
          <ListRow
            icon="options-outline"
            title="Settings"
            subtitle="Units for size, weight and heat"
            onPress={() => router.push('/settings')}
          />
          <ListRow
            icon="information-circle-outline"
            title="About"
            subtitle="Privacy, guidelines and contact"
            onPress={() => router.push('/about')}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
