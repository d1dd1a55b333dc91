import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionMenuHost } from '@/components/ui/action-menu';
import { ChoiceDialogHost } from '@/components/ui/choice-dialog';
import { OverlayHost } from '@/components/ui/overlay';
import { useToastLifecycle } from '@/components/ui/use-toast-lifecycle';
import { useBackupStartup } from '@/lib/backup/use-backup-startup';
import { useMediaStartup } from '@/lib/media/use-media-startup';

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26, a swipe anywhere goes back by default, which competes with the stage tabs.
  fullScreenGestureEnabled: false,
};

/** No route uses a modal presentation, because a native modal would cover `OverlayHost`. */
export function RootNavigator(): ReactNode {
  useToastLifecycle();
  useMediaStartup();
  useBackupStartup();
  return (
    <OverlayHost>
      <Stack screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="camera" options={{ animation: 'slide_from_bottom' }} />
        <Stack.Screen name="media/[id]" options={{ animation: 'fade' }} />
      </Stack>
      <ActionMenuHost />
      <ChoiceDialogHost />
    </OverlayHost>
  );
}
