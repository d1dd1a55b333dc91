import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { WareboardIllustration } from '@/components/illustrations/wareboard-illustration';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';

export default function NotebookRoute(): ReactNode {
  return (
    <Screen header={<TabHeader title="Notebook" />}>
      <EmptyState
        illustration={<WareboardIllustration />}
        title="No pieces yet"
        message="Follow each pot from wet clay to the final firing. Record only what you want."
      >
        <Button icon="add" label="New Piece" onPress={() => router.push('/pieces/new')} />
      </EmptyState>
    </Screen>
  );
}
