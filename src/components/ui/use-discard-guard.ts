import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { confirmDestructiveAction } from './choice-dialog';

/**
 * Asks before Back, the back gesture or Android's back button discards unsaved input.
 * Returns a function that disables the guard: call it after a save, before navigating.
 */
export function useDiscardGuard(hasUnsavedInput: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isDisabledRef.current) return leaveScreen();
    confirmDestructiveAction({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      onConfirm: () => {
        onDiscard?.();
        leaveScreen();
      },
    });
  });

  return () => {
    isDisabledRef.current = true;
  };
}
