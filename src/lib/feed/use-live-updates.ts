import { useEffect } from 'react';

import { useSession } from '@/lib/accounts/session-context';
import { useIsForeground, useIsOnline } from '@/lib/accounts/use-connectivity';

import { retainLiveUpdates } from './live-updates';

/** Keeps the cached posts current while the app is online and in the foreground. */
export function useLiveUpdates(): void {
  const { api, queryClient } = useSession();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isForeground && isOnline) return retainLiveUpdates({ api, queryClient });
  }, [api, queryClient, isForeground, isOnline]);
}
