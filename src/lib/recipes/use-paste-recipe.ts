import { useMutation } from '@tanstack/react-query';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import { UserError } from '@/lib/errors/user-error';
import { showToast } from '@/lib/feedback/toast';

import { analyzeRecipeText, type RecipeTextAnalysis } from './parse-recipe-text';
import { mergePastedRecipe, type RecipeForm, type RecipeFormValues } from './recipe-form';

/** The Notes field takes a system paste, which needs no clipboard permission. */
type PasteSource = 'clipboard' | 'notes';

interface Paste {
  analysis: RecipeTextAnalysis;
  /** The form's values without the pasted recipe. */
  typedValues: RecipeFormValues;
  /** The form's values with it, for detecting a later edit. */
  resultJson: string;
}

interface PasteControls {
  /** Of the latest paste, unless it was undone. */
  analysis: RecipeTextAnalysis | undefined;
  isPending: boolean;
  pasteFrom: (source: PasteSource) => void;
}

/** Fills `form` from recipe text, with Undo. A paste that was not edited is replaced entirely. */
export function usePasteRecipe(form: RecipeForm): PasteControls {
  const [lastPaste, setLastPaste] = useState<Paste>();

  async function analyzeSource(source: PasteSource): Promise<RecipeTextAnalysis> {
    const text = source === 'notes' ? form.getValues('notes') : await getStringAsync();
    if (text.trim() !== '') return analyzeRecipeText(text);
    throw new UserError(
      `source ${source} has no text`,
      'There’s nothing to paste. Copy a recipe and allow pasting, or paste it into Notes.',
    );
  }

  function fillForm(analysis: RecipeTextAnalysis, source: PasteSource): void {
    const previousValues = form.getValues();
    const typedValues = getTypedValues(previousValues, source, lastPaste);
    form.reset(mergePastedRecipe(typedValues, analysis.recipe), { keepDefaultValues: true });
    setLastPaste({ analysis, typedValues, resultJson: JSON.stringify(form.getValues()) });
    showToast({
      message: 'Pasted',
      action: { label: 'Undo', onPress: () => undoPaste(previousValues) },
    });
  }

  function undoPaste(previousValues: RecipeFormValues): void {
    form.reset(previousValues, { keepDefaultValues: true });
    setLastPaste(undefined);
  }

  const { isPending, mutate } = useMutation({
    mutationFn: analyzeSource,
    onSuccess: fillForm,
    onError: showPasteError,
  });
  return { analysis: lastPaste?.analysis, isPending, pasteFrom: mutate };
}

/** Returns the part of `values` that a paste from `source` keeps. */
function getTypedValues(
  values: RecipeFormValues,
  source: PasteSource,
  lastPaste: Paste | undefined,
): RecipeFormValues {
  if (source === 'notes') return { ...values, notes: '' };
  return lastPaste?.resultJson === JSON.stringify(values) ? lastPaste.typedValues : values;
}

function showPasteError(error: Error): void {
  const message =
    error instanceof UserError
      ? error.userMessage
      : 'That didn’t paste. Copy the recipe and try again.';
  showToast({ message, isError: true });
}
