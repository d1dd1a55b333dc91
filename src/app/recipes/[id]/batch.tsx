import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BatchCalculator } from '@/components/recipes/batch-calculator';
import { RecordLoader } from '@/components/ui/query-states';
import { useStoredBatchProgress } from '@/lib/recipes/use-batch-progress';
import { useRecipe } from '@/lib/recipes/use-recipes';

export default function BatchRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const recipeQuery = useRecipe(id);
  const progressQuery = useStoredBatchProgress(id);
  return (
    <RecordLoader query={recipeQuery} noun="recipe">
      {(recipe) => (
        <RecordLoader query={progressQuery} noun="batch">
          {(progress) => <BatchCalculator recipe={recipe} storedProgress={progress} />}
        </RecordLoader>
      )}
    </RecordLoader>
  );
}
