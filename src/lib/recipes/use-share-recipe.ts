import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showToast } from '@/lib/feedback/toast';
import { useServices } from '@/lib/services/services-context';

import { formatRecipeText } from './format-recipe-text';
import type { RecipeFields } from './recipe-fields';

export function useShareRecipe(): UseMutationResult<void, Error, RecipeFields> {
  const { shareText } = useServices();
  return useMutation({
    mutationFn: (recipe: RecipeFields) => shareText(formatRecipeText(recipe)),
    onError: () => showToast({ message: 'The recipe wasn’t shared. Try again.', isError: true }),
  });
}
