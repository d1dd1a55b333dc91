import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getStringAsync } from 'expo-clipboard';

import { UserError } from '@/lib/errors/user-error';
import { showToast } from '@/lib/feedback/toast';
import { useServices } from '@/lib/services/services-context';

import { formatRecipeText } from './format-recipe-text';
import { analyzeRecipeText, type RecipeTextAnalysis } from './parse-recipe-text';
import type { RecipeFields } from './recipe-fields';

/** Reads a recipe from the clipboard. The result is null if the clipboard has no text. */
export function usePasteRecipe(
  onPasted: (analysis: RecipeTextAnalysis) => void,
): UseMutationResult<RecipeTextAnalysis | null, Error, void> {
  return useMutation({
    mutationFn: async () => {
      const text = await getStringAsync();
      return text.trim() === '' ? null : analyzeRecipeText(text);
    },
    onSuccess: (analysis) => {
      if (analysis) onPasted(analysis);
      else
        showToast({
          message: 'There’s nothing to paste. Copy a recipe first, and allow pasting if asked.',
          isError: true,
        });
    },
    onError: (error) => {
      const message =
        error instanceof UserError
          ? error.userMessage
          : 'That didn’t paste. Copy the recipe and try again.';
      showToast({ message, isError: true });
    },
  });
}

export function useShareRecipe(): UseMutationResult<void, Error, RecipeFields> {
  const { shareText } = useServices();
  return useMutation({
    mutationFn: (recipe: RecipeFields) => shareText(formatRecipeText(recipe)),
    onError: () => showToast({ message: 'The recipe wasn’t shared. Try again.', isError: true }),
  });
}
