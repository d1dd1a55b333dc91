import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Welcome } from '@/components/onboarding/welcome';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useUpdateSettings } from '@/lib/settings/use-settings';

export default function OnboardingRoute(): ReactNode {
  const updateSettings = useUpdateSettings();

  function completeOnboarding(navigate: () => void): void {
    updateSettings.mutate({ hasCompletedOnboarding: true }, { onSuccess: navigate });
  }

  function openSignIn(): void {
    router.replace('/account');
    router.push('/sign-in');
  }

  return (
    <Screen
      footer={
        <>
          <Button
            label="Continue without an account"
            onPress={() => completeOnboarding(() => router.replace('/'))}
          />
          <Button variant="text" label="Sign in" onPress={() => completeOnboarding(openSignIn)} />
        </>
      }
    >
      <Welcome />
    </Screen>
  );
}
