import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ConeRangeField } from '@/components/library/cone-range-field';
import { useLibraryEditor } from '@/components/library/use-library-editor';
import { MediaStrip } from '@/components/media/media-strip';
import { ChipSelectField } from '@/components/ui/chip-select-field';
import { EditorScreen } from '@/components/ui/editor-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { buildOptions } from '@/components/ui/options';
import { SuggestionChips } from '@/components/ui/suggestion-chips';
import { spacing } from '@/components/ui/theme';
import type { Material } from '@/lib/database/schema';
import { MATERIAL_TYPE_LABELS, MATERIAL_TYPES } from '@/lib/domain/material-types';
import { findCompletions } from '@/lib/library/name-lists';
import { materialFormSchema, toMaterialFormValues } from '@/lib/materials/material-form';
import { saveMaterial } from '@/lib/materials/materials';
import { useBrands } from '@/lib/materials/use-materials';

const TYPE_OPTIONS = buildOptions(MATERIAL_TYPES, MATERIAL_TYPE_LABELS);

/** Edits `material`, or creates one if it is null. */
export function MaterialEditor({ material }: { material: Material | null }): ReactNode {
  const form = useForm({
    resolver: zodResolver(materialFormSchema),
    defaultValues: toMaterialFormValues(material),
  });
  const { control } = form;
  const editor = useLibraryEditor({
    kind: 'material',
    existingId: material?.id,
    form,
    saveRecord: saveMaterial,
  });
  const brands = useBrands();
  const brand = useWatch({ control, name: 'brand' });

  return (
    <EditorScreen
      title={material ? 'Edit Material' : 'New Material'}
      isSaveDisabled={editor.isSaving}
      onSave={editor.submitForm}
    >
      <MediaStrip owner={editor.owner} isPhotosOnly />
      <FormTextField
        control={control}
        name="product"
        label="Product"
        placeholder="The name on the jar or the bag"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <View style={styles.brand}>
        <FormTextField
          control={control}
          name="brand"
          label="Brand"
          placeholder="Who makes it"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <SuggestionChips
          suggestions={findCompletions(brands, brand)}
          value={brand}
          onSelect={(suggestion) => form.setValue('brand', suggestion, { shouldDirty: true })}
        />
      </View>
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <ChipSelectField
            label="Type"
            options={TYPE_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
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
      <FormTextField
        control={control}
        name="notes"
        label="Color notes"
        placeholder="How it looks thin, thick and over texture"
        multiline
      />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  brand: { gap: spacing.xs },
});
