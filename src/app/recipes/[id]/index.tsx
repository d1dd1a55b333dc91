import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RecipeDetail } from '@/components/recipes/recipe-detail';
import { RecordLoader } from '@/components/ui/query-states';
import { useRecipe } from '@/lib/recipes/use-recipes';

export default function RecipeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRecipe(id);
  return (
    <RecordLoader query={query} noun="recipe">
      {(recipe) => <RecipeDetail recipe={recipe} />}
    </RecordLoader>
  );
}
