import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export default function NotFoundRoute(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title="There’s nothing at this link"
        message="It may be mistyped, or meant for a newer version of Wareboard. Your notebook is safe."
      >
        <Button label="Open my notebook" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
