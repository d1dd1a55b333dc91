import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { UserError } from '@/lib/errors/user-error';
import { showToast } from '@/lib/feedback/toast';

import { analyzeRecipeText, type RecipeTextAnalysis } from './parse-recipe-text';
import { mergePastedRecipe, type RecipeForm, type RecipeFormValues } from './recipe-form';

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
  pasteText: (text: string) => void;
}

/** Fills `form` from recipe text, with Undo. A paste that was not edited is replaced entirely. */
export function usePasteRecipe(form: RecipeForm, onPasted: () => void): PasteControls {
  const [lastPaste, setLastPaste] = useState<Paste>();

  function fillForm(analysis: RecipeTextAnalysis): void {
    const previousValues = form.getValues();
    const isUnedited = lastPaste?.resultJson === JSON.stringify(previousValues);
    const typedValues = isUnedited ? lastPaste.typedValues : previousValues;
    form.reset(mergePastedRecipe(typedValues, analysis.recipe), { keepDefaultValues: true });
    setLastPaste({ analysis, typedValues, resultJson: JSON.stringify(form.getValues()) });
    showToast({
      message: 'Pasted',
      action: { label: 'Undo', onPress: () => undoPaste(previousValues) },
    });
    onPasted();
  }

  function undoPaste(previousValues: RecipeFormValues): void {
    form.reset(previousValues, { keepDefaultValues: true });
    setLastPaste(undefined);
  }

  const { mutate } = useMutation({
    mutationFn: async (text: string) => analyzeRecipeText(text),
    onSuccess: fillForm,
    onError: showPasteError,
  });
  return { analysis: lastPaste?.analysis, pasteText: mutate };
}

function showPasteError(error: Error): void {
  const message =
    error instanceof UserError
      ? error.userMessage
      : 'That didn’t paste. Copy the recipe and try again.';
  showToast({ message, isError: true });
}
