import { router } from 'expo-router';
import type { ReactNode } from 'react';

import {
  WareboardIllustration,
  type IllustratedPot,
} from '@/components/illustrations/wareboard-illustration';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useAccountState } from '@/lib/accounts/account-context';
import { openAccountTab } from '@/lib/accounts/open-account-tab';
import { useExpiryMessage } from '@/lib/accounts/use-expiry-message';

const POTS: IllustratedPot[] = [
  { shape: 'teapot', stage: 'finished' },
  { shape: 'cup', stage: 'glazed' },
  { shape: 'jar', stage: 'bisque' },
];

export function SignInPrompt(): ReactNode {
  const { accounts } = useAccountState();
  const expiryMessage = useExpiryMessage();
  return (
    <EmptyState
      illustration={<WareboardIllustration pots={POTS} />}
      title="Sign in to join the community"
      message={
        expiryMessage
          ? `You’ve been signed out. ${expiryMessage}`
          : 'See what other potters make, learn how they did it, and share your own.'
      }
    >
      <Button label="Sign in" onPress={() => router.navigate('/sign-in')} />
      {accounts.length > 0 && (
        <Button variant="text" label="Switch account" onPress={openAccountTab} />
      )}
    </EmptyState>
  );
}
