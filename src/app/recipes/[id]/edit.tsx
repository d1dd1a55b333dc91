import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RecipeEditor } from '@/components/recipes/recipe-editor';
import { RecordLoader } from '@/components/ui/query-states';
import { useRecipe } from '@/lib/recipes/use-recipes';

export default function EditRecipeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRecipe(id);
  return (
    <RecordLoader query={query} noun="recipe">
      {(recipe) => <RecipeEditor recipe={recipe} />}
    </RecordLoader>
  );
}
