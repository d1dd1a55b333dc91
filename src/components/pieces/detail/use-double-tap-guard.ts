import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { ADVANCE_THROTTLE_MS } from '@/lib/pieces/use-advance-pieces';

/**
 * Returns true for `ADVANCE_THROTTLE_MS` after the screen gains focus or `actionKey` changes. A tap
 * in that interval is the second half of a double tap on the button that had the same position.
 */
export function useDoubleTapGuard(actionKey: string): boolean {
  const [enabledKey, setEnabledKey] = useState<string | null>(null);

  useFocusEffect(
    useCallback(() => {
      const timeout = setTimeout(() => setEnabledKey(actionKey), ADVANCE_THROTTLE_MS);
      return () => {
        clearTimeout(timeout);
        setEnabledKey(null);
      };
    }, [actionKey]),
  );

  return enabledKey !== actionKey;
}
