import type { ReactNode } from 'react';

import { SessionGate } from '@/components/accounts/session-gate';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useLiveUpdates } from '@/lib/feed/use-live-updates';

interface FeedGateProps {
  /** The header of the screen that asks a visitor to sign in. */
  header: ReactNode;
  /** A whole `Screen`. */
  children: ReactNode;
}

/** Renders a community screen for a signed-in member, with live updates on. */
export function FeedGate({ header, children }: FeedGateProps): ReactNode {
  return (
    <SessionGate header={header}>
      <LiveUpdates />
      {children}
    </SessionGate>
  );
}

/** A pushed community screen whose header is the same whether or not a member is signed in. */
export function FeedStackScreen({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const header = <ScreenHeader title={title} />;
  return (
    <FeedGate header={header}>
      <Screen header={header}>{children}</Screen>
    </FeedGate>
  );
}

function LiveUpdates(): null {
  useLiveUpdates();
  return null;
}
