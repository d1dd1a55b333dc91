import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { DOUBLE_TAP_INTERVAL_MS } from '@/lib/feedback/double-tap';

/**
 * Returns true for `DOUBLE_TAP_INTERVAL_MS` after the screen gains focus or `actionKey` changes. A tap
 * in that interval is the second half of a double tap on the button that had the same position.
 */
export function useDoubleTapGuard(actionKey: string): boolean {
  const [enabledKey, setEnabledKey] = useState<string | null>(null);

  useFocusEffect(
    useCallback(() => {
      const timeout = setTimeout(() => setEnabledKey(actionKey), DOUBLE_TAP_INTERVAL_MS);
      return () => {
        clearTimeout(timeout);
        setEnabledKey(null);
      };
    }, [actionKey]),
  );

  return enabledKey !== actionKey;
}
