import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { dismissToast, useToastStore } from '@/lib/feedback/toast';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

/** Announces and dismisses each toast once, however many screens display it. */
export function useToastLifecycle(): void {
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = useToastStore.subscribe(({ toast }) => {
      clearTimeout(timeout);
      if (!toast) return;
      AccessibilityInfo.announceForAccessibility(toast.message);
      const durationMs = toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
      timeout = setTimeout(dismissToast, durationMs);
    });
    // Above the keyboard, a toast would cover the focused input.
    const keyboardSubscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!useToastStore.getState().toast?.isError) dismissToast();
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
      keyboardSubscription.remove();
    };
  }, []);
}
