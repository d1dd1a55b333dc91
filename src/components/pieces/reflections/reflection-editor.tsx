import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { confirmDestructiveAction } from '@/components/ui/choice-dialog';
import { DateField } from '@/components/ui/date-field';
import { EditorScreen } from '@/components/ui/editor-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { useFormSubmission } from '@/components/ui/use-form-submission';
import type { Reflection } from '@/lib/database/schema';
import { formatShortDate } from '@/lib/dates/calendar-date';
import { navigateBack } from '@/lib/navigation/navigate-back';
import {
  getReflectionFormValues,
  reflectionFormSchema,
} from '@/lib/pieces/reflections/reflection-form';
import { useDeleteReflection, useSaveReflection } from '@/lib/pieces/reflections/use-reflections';

interface ReflectionEditorProps {
  pieceId: string;
  /** Undefined for a new reflection. */
  reflection?: Reflection;
}

export function ReflectionEditor({ pieceId, reflection }: ReflectionEditorProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(reflectionFormSchema),
    defaultValues: getReflectionFormValues(reflection),
  });
  const { control, formState } = form;
  const disableGuard = useDiscardGuard(formState.isDirty);

  function closeEditor(): void {
    disableGuard();
    navigateBack();
  }

  const saveMutation = useSaveReflection();
  const deleteMutation = useDeleteReflection(closeEditor);
  const { submitForm, isSubmitDisabled } = useFormSubmission(form, async (fields) => {
    if (formState.isDirty) {
      await saveMutation.mutateAsync({ ...fields, id: reflection?.id, pieceId });
    }
    closeEditor();
  });

  function confirmDeletion(savedReflection: Reflection): void {
    confirmDestructiveAction({
      title: 'Delete this reflection?',
      message: `What you wrote on ${formatShortDate(savedReflection.date)} will be removed. This can’t be undone.`,
      confirmLabel: 'Delete',
      onConfirm: () => deleteMutation.mutate(savedReflection),
    });
  }

  return (
    <EditorScreen
      title={reflection ? 'Edit Reflection' : 'New Reflection'}
      deleteAction={
        reflection && { label: 'Delete reflection', onPress: () => confirmDeletion(reflection) }
      }
      isSaveDisabled={isSubmitDisabled}
      onSave={submitForm}
    >
      <FormTextField
        control={control}
        name="worked"
        label="What worked"
        placeholder="What would you do again?"
        multiline
      />
      <FormTextField
        control={control}
        name="improve"
        label="What to improve"
        placeholder="What would you change next time?"
        multiline
      />
      <Controller
        control={control}
        name="date"
        render={({ field }) => (
          <DateField label="Date" value={field.value} onChange={field.onChange} />
        )}
      />
    </EditorScreen>
  );
}
