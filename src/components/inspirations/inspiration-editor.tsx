import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useLibraryEditor } from '@/components/library/use-library-editor';
import { MediaStrip } from '@/components/media/media-strip';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { EditorScreen } from '@/components/ui/editor-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { spacing } from '@/components/ui/theme';
import type { Inspiration } from '@/lib/database/schema';
import {
  inspirationFormSchema,
  toInspirationFormValues,
} from '@/lib/inspirations/inspiration-form';
import { saveInspiration } from '@/lib/inspirations/inspirations';
import { hasTag, toggleTag } from '@/lib/inspirations/tags';
import { useTagCounts } from '@/lib/inspirations/use-inspirations';
import { removeDuplicateNames } from '@/lib/library/name-lists';

const DEFAULT_TAGS = ['forms', 'glaze', 'surface', 'technique', 'firing'];
const MAX_SUGGESTED_TAG_COUNT = 12;

/** Edits `inspiration`, or creates one if it is null. */
export function InspirationEditor({ inspiration }: { inspiration: Inspiration | null }): ReactNode {
  const form = useForm({
    resolver: zodResolver(inspirationFormSchema),
    defaultValues: toInspirationFormValues(inspiration),
  });
  const { control } = form;
  const editor = useLibraryEditor({
    kind: 'inspiration',
    existingId: inspiration?.id,
    form,
    saveRecord: saveInspiration,
  });
  const tagsText = useWatch({ control, name: 'tags' });
  const usedTags = useTagCounts().map(({ tag }) => tag);
  const suggestedTags = removeDuplicateNames([...usedTags, ...DEFAULT_TAGS]).slice(
    0,
    MAX_SUGGESTED_TAG_COUNT,
  );

  return (
    <EditorScreen
      title={inspiration ? 'Edit Idea' : 'New Idea'}
      isSaveDisabled={editor.isSaving}
      onSave={editor.submitForm}
    >
      <FormTextField
        control={control}
        name="text"
        label="Idea"
        placeholder="A tip, a shape to try, a glaze you liked"
        autoFocus={!inspiration}
        multiline
      />
      <MediaStrip owner={editor.owner} isPhotosOnly />
      <View style={styles.tags}>
        <FormTextField
          control={control}
          name="tags"
          label="Tags"
          placeholder="Separate with commas"
          autoCapitalize="none"
        />
        <ChipGroup>
          {suggestedTags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              isSelected={hasTag(tagsText, tag)}
              onPress={() =>
                form.setValue('tags', toggleTag(tagsText, tag), {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          ))}
        </ChipGroup>
      </View>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  tags: { gap: spacing.xs },
});
