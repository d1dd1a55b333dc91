import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { ConeRangeField } from '@/components/library/cone-range-field';
import { useLibraryEditor } from '@/components/library/use-library-editor';
import { MediaStrip } from '@/components/media/media-strip';
import { EditorScreen } from '@/components/ui/editor-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import type { Recipe } from '@/lib/database/schema';
import { recipeFormSchema, toRecipeFormValues } from '@/lib/recipes/recipe-form';
import { saveRecipe } from '@/lib/recipes/recipes';

import { LineFields } from './line-fields';
import { PasteRecipe } from './paste-recipe';

/** Edits `recipe`, or creates one if it is null. */
export function RecipeEditor({ recipe }: { recipe: Recipe | null }): ReactNode {
  const form = useForm({
    resolver: zodResolver(recipeFormSchema),
    defaultValues: toRecipeFormValues(recipe),
  });
  const { control } = form;
  const editor = useLibraryEditor({
    kind: 'recipe',
    existingId: recipe?.id,
    form,
    saveRecord: saveRecipe,
  });

  return (
    <EditorScreen
      title={recipe ? 'Edit Recipe' : 'New Recipe'}
      isSaveDisabled={editor.isSaving}
      onSave={editor.submitForm}
    >
      <PasteRecipe form={form} />
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="What you call this glaze"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="coneRange"
        render={({ field, fieldState }) => (
          <ConeRangeField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <LineFields form={form} />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Source, specific gravity, how to apply it"
        multiline
      />
      <MediaStrip owner={editor.owner} />
    </EditorScreen>
  );
}
