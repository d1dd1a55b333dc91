import { Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { ForceDarkContext } from '@/components/ui/theme';

// The iOS back gesture would take a swipe to the previous photo, or end a recording by accident.
const SCREEN_OPTIONS = { gestureEnabled: false };

/** A `Screen` that is dark in both color schemes, for the camera and the viewer. */
export function DarkScreen(props: ComponentProps<typeof Screen>): ReactNode {
  const isFocused = useIsFocused();
  return (
    <ForceDarkContext value>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {isFocused && <StatusBar style="light" />}
      <Screen {...props} />
    </ForceDarkContext>
  );
}
