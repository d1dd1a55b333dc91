import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import type { Recipe } from '@/lib/database/schema';
import { useNotebookPages, useNotebookQuery } from '@/lib/notebook/use-notebook-query';

import { listRecentIngredients } from './list-ingredients';
import { getRecipe, listRecipes, type RecipeListItem } from './recipes';

export function useRecipes(search: string): UseInfiniteQueryResult<RecipeListItem[]> {
  return useNotebookPages(['recipes', search], (database, cursor: number | null) =>
    listRecipes(database, search, cursor),
  );
}

export function useRecipe(id: string): UseQueryResult<Recipe | null> {
  return useNotebookQuery(['recipe', id], (database) => getRecipe(database, id));
}

export function useRecentIngredients(): string[] {
  return useNotebookQuery(['recent-ingredients'], listRecentIngredients).data ?? [];
}
