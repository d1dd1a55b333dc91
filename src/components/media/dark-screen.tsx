import { Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { IsDarkContext } from '@/components/ui/theme';

// The iOS back gesture would take a swipe to the previous photo, or end a recording by accident.
const SCREEN_OPTIONS = { gestureEnabled: false };

/** Applies the dark color scheme to `children` and, while their screen is focused, the status bar. */
export function DarkScheme({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return (
    <IsDarkContext value>
      {isFocused && <StatusBar style="light" />}
      {children}
    </IsDarkContext>
  );
}

/** A `Screen` that is dark in both color schemes, for the camera and the viewer. */
export function DarkScreen(props: ComponentProps<typeof Screen>): ReactNode {
  return (
    <DarkScheme>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <Screen {...props} />
    </DarkScheme>
  );
}
