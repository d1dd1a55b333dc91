import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionMenuHost } from '@/components/ui/action-menu';
import { ChoiceDialogHost } from '@/components/ui/choice-dialog';
import { OverlayHost } from '@/components/ui/overlay';

/** No route uses a modal presentation, because a native modal would cover `OverlayHost`. */
export function RootNavigator(): ReactNode {
  return (
    <OverlayHost>
      <Stack screenOptions={{ headerShown: false }} />
      <ActionMenuHost />
      <ChoiceDialogHost />
    </OverlayHost>
  );
}
