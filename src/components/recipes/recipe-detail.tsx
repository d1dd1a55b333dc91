import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NotesCard } from '@/components/library/notes-card';
import { RecordActions } from '@/components/library/record-actions';
import { RecordHeading } from '@/components/library/record-heading';
import { ResultsList } from '@/components/library/results-list';
import { MediaStrip } from '@/components/media/media-strip';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { spacing } from '@/components/ui/theme';
import { useDoubleTapGuard } from '@/components/ui/use-double-tap-guard';
import type { Recipe } from '@/lib/database/schema';
import { getRecipeName } from '@/lib/domain/display-names';
import type { LibraryReference } from '@/lib/library/choices';
import { useCreateTestTile } from '@/lib/pieces/test-tiles/use-create-test-tile';
import { useShareRecipe } from '@/lib/recipes/use-share-recipe';
import { formatCount } from '@/lib/text/format-text';

import { IngredientTable } from './ingredient-table';

export function RecipeDetail({ recipe }: { recipe: Recipe }): ReactNode {
  const { id, lines, notes } = recipe;
  const reference: LibraryReference = { kind: 'recipe', id };
  const name = getRecipeName(recipe);
  const shareMutation = useShareRecipe();

  return (
    <Screen
      header={
        <ScreenHeader title="Recipe" actions={<RecordActions {...reference} name={name} />} />
      }
      footer={<TestTileButton recipeId={id} />}
    >
      <ResultsList
        reference={reference}
        emptyMessage="No results yet. Start a test tile, or pick this recipe for a layer of any piece."
      >
        <RecordHeading
          reference={reference}
          name={name}
          subtitle={
            lines.length > 0 ? formatCount(lines.length, 'ingredient') : 'No ingredients yet'
          }
          coneRange={recipe}
        />
        <View style={styles.actions}>
          {lines.some((line) => !line.isAdditive) && (
            <Button
              variant="tonal"
              icon="scale-outline"
              label="Mix a batch"
              onPress={() => router.navigate(`/recipes/${id}/batch`)}
              style={styles.action}
            />
          )}
          <Button
            variant="tonal"
            icon="share-outline"
            label="Share"
            onPress={() => shareMutation.mutate(recipe)}
            style={styles.action}
          />
        </View>
        {lines.length > 0 && <IngredientTable lines={lines} />}
        <NotesCard title="Notes" notes={notes} />
        <MediaStrip owner={{ type: 'recipe', id }} />
      </ResultsList>
    </Screen>
  );
}

function TestTileButton({ recipeId }: { recipeId: string }): ReactNode {
  const tileMutation = useCreateTestTile((pieceId) => router.navigate(`/pieces/${pieceId}`));
  // The editor's Save button has the same position.
  const isTapIgnored = useDoubleTapGuard(recipeId);
  return (
    <View style={isTapIgnored && styles.inert}>
      <Button
        icon="add"
        label="New test tile"
        isLoading={tileMutation.isPending}
        onPress={() => tileMutation.mutate(recipeId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
  inert: { pointerEvents: 'none' },
});
