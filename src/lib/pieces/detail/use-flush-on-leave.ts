import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { flushPendingEdits } from '@/lib/notebook/pending-edits';

/** Saves pending edits when the screen loses focus or the app leaves the foreground. */
export function useFlushOnLeave(): void {
  useFocusEffect(
    useCallback(() => {
      // From the iOS app switcher, an 'inactive' app can be killed without becoming 'background'.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'active') void flushPendingEdits();
      });
      return () => {
        subscription.remove();
        void flushPendingEdits();
      };
    }, []),
  );
}
