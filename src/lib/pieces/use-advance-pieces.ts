import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';

import { logError } from '@/lib/errors/log-error';
import { DOUBLE_TAP_INTERVAL_MS } from '@/lib/feedback/double-tap';
import { dismissToast, showToastUnlessError } from '@/lib/feedback/toast';
import { useNotebookMutation } from '@/lib/notebook/use-notebook-mutation';

import {
  advancePieces,
  describeAdvance,
  getAdvancedIds,
  undoAdvance,
  type AdvanceResult,
} from './advance-pieces';
import { refreshCardsInPlace, restoreCards } from './list/card-cache';

interface AdvanceAction {
  startAdvance: (pieceIds: readonly string[]) => void;
  /** True for `DOUBLE_TAP_INTERVAL_MS` after a call, so that a double tap advances once. */
  isDisabled: boolean;
}

/** The action of one Advance button, with its haptic feedback and its Undo toast. */
export function useAdvancePieces(): AdvanceAction {
  const [isThrottled, setIsThrottled] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isThrottledRef = useRef(false);

  const undoMutation = useNotebookMutation(
    ({ database }, result: AdvanceResult) => undoAdvance(database, result),
    undefined,
    (queryClient, notebook, result) => restoreCards(queryClient, notebook, getAdvancedIds(result)),
  );
  const advanceMutation = useNotebookMutation(
    ({ database }, pieceIds: readonly string[]) => advancePieces(database, pieceIds),
    (result) => {
      // The toast can cover the button, where the second tap of a double tap would press Undo.
      const undo = (): void => undoMutation.mutate(result);
      setTimeout(() => showAdvanceToast(result, undo), DOUBLE_TAP_INTERVAL_MS);
    },
    refreshCardsInPlace,
  );

  useEffect(() => {
    if (!isThrottled) return;
    const timeout = setTimeout(() => {
      isThrottledRef.current = false;
      setIsThrottled(false);
    }, DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [isThrottled]);

  function startAdvance(pieceIds: readonly string[]): void {
    if (isThrottledRef.current) return;
    isThrottledRef.current = true;
    setIsThrottled(true);
    dismissToast();
    impactAsync(ImpactFeedbackStyle.Light).catch((error) => logError('impactAsync', error));
    advanceMutation.mutate(pieceIds);
  }

  return { startAdvance, isDisabled: isThrottled || advanceMutation.isPending };
}

function showAdvanceToast(result: AdvanceResult, undo: () => void): void {
  showToastUnlessError({
    message: describeAdvance(result),
    action: result.transitions.length > 0 ? { label: 'Undo', onPress: undo } : undefined,
  });
}
