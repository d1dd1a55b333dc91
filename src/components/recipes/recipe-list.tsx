import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { CARD_THUMBNAIL_SIZE, CardDetail, LibraryCard } from '@/components/library/library-card';
import { LibraryDrawing } from '@/components/library/library-drawing';
import {
  ILLUSTRATION_TILE_SIZE,
  LibraryIllustration,
} from '@/components/library/library-illustration';
import { LibraryList } from '@/components/library/library-list';
import { LibraryThumbnail } from '@/components/library/library-thumbnail';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { formatConeRange } from '@/lib/domain/cone-range';
import { getRecipeName } from '@/lib/domain/display-names';
import type { RecipeListItem } from '@/lib/recipes/recipes';
import { useRecipes } from '@/lib/recipes/use-recipes';

export function RecipeList(): ReactNode {
  const [search, setSearch] = useState('');
  const query = useRecipes(search);
  return (
    <LibraryList
      noun="recipes"
      query={query}
      search={search}
      onSearchChange={setSearch}
      emptyState={<NoRecipes />}
      renderItem={(recipe) => <RecipeCard recipe={recipe} />}
    />
  );
}

function RecipeCard({ recipe }: { recipe: RecipeListItem }): ReactNode {
  const { id, lines, photoFileName } = recipe;
  return (
    <LibraryCard
      href={`/recipes/${id}`}
      title={getRecipeName(recipe)}
      thumbnail={
        <LibraryThumbnail
          kind="recipe"
          type={null}
          photoFileName={photoFileName}
          size={CARD_THUMBNAIL_SIZE}
        />
      }
    >
      <CardDetail isStrong text={formatConeRange(recipe)} />
      <CardDetail text={lines.map((line) => line.ingredient).join(', ')} numberOfLines={2} />
    </LibraryCard>
  );
}

function NoRecipes(): ReactNode {
  return (
    <EmptyState
      illustration={
        <LibraryIllustration>
          <LibraryDrawing subject="slip" size={ILLUSTRATION_TILE_SIZE} />
          <LibraryDrawing subject="recipe" size={ILLUSTRATION_TILE_SIZE} />
          <LibraryDrawing subject="oxide" size={ILLUSTRATION_TILE_SIZE} />
        </LibraryIllustration>
      }
      title="No recipes yet"
      message="Type or paste a glaze recipe, weigh out any batch size and keep its test tiles together."
    >
      <Button icon="add" label="New Recipe" onPress={() => router.navigate('/recipes/new')} />
    </EmptyState>
  );
}
