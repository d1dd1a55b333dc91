import type { ReactNode } from 'react';

import { SignInPrompt } from '@/components/accounts/sign-in-prompt';
import { WelcomeForm } from '@/components/accounts/welcome-form';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useAccountState } from '@/lib/accounts/account-context';

export default function WelcomeRoute(): ReactNode {
  const { session, isLoading } = useAccountState();
  if (session) return <WelcomeForm key={session.id} session={session} />;
  return (
    <Screen header={<ScreenHeader title="Your Profile" />}>{!isLoading && <SignInPrompt />}</Screen>
  );
}
