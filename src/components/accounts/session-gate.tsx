import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadingState } from '@/components/ui/query-states';
import { Screen } from '@/components/ui/screen';
import { useAccountState } from '@/lib/accounts/account-context';
import { getAccountStatus, type AccountStatus } from '@/lib/accounts/account-status';
import { openAccountTab } from '@/lib/accounts/open-account-tab';
import { SessionContext } from '@/lib/accounts/session-context';

import { SignInPrompt } from './sign-in-prompt';

interface SessionGateProps {
  /** For `children` that are a whole `Screen`: the header of the screen that replaces them. */
  header?: ReactNode;
  /** Replaces the explanation of why `children` are unavailable. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Renders `children` for a member who may use the community, and remounts them for each session. */
export function SessionGate({ header, fallback, children }: SessionGateProps): ReactNode {
  const state = useAccountState();
  const status = getAccountStatus(state);
  if (status === 'member') {
    return (
      <SessionContext key={state.session?.id} value={state.session}>
        {children}
      </SessionContext>
    );
  }
  if (fallback !== undefined) return fallback;
  const explanation = <StatusExplanation status={status} />;
  return header ? <Screen header={header}>{explanation}</Screen> : explanation;
}

function StatusExplanation({ status }: { status: Exclude<AccountStatus, 'member'> }): ReactNode {
  switch (status) {
    case 'loading':
      return <LoadingState />;
    case 'signed_out':
      return <SignInPrompt />;
    case 'new_member':
      return (
        <EmptyState
          icon="person-outline"
          title="One more step"
          message="Choose the name that other potters will see, and read the community guidelines."
        >
          <Button label="Finish your profile" onPress={() => router.navigate('/account/welcome')} />
        </EmptyState>
      );
    case 'suspended':
      return (
        <EmptyState
          icon="hand-left-outline"
          title="This account is suspended"
          message="A moderator suspended it, so it can’t browse or post. Your notebook isn’t affected."
        >
          <Button variant="tonal" label="Go to Account" onPress={openAccountTab} />
          <Button
            variant="text"
            label="Guidelines and contact"
            onPress={() => router.navigate('/about')}
          />
        </EmptyState>
      );
  }
}
