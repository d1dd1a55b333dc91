import type { ReactNode } from 'react';

import { RecipeEditor } from '@/components/recipes/recipe-editor';

export default function NewRecipeRoute(): ReactNode {
  return <RecipeEditor recipe={null} />;
}
