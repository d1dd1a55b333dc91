import { router } from 'expo-router';
import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import type { Database } from '@/lib/database/database';
import type { LibraryKind } from '@/lib/database/schema';
import { dismissToast, showToast } from '@/lib/feedback/toast';
import { useDeleteLibraryRecord } from '@/lib/library/use-library-record';
import type { MediaOwner } from '@/lib/media/media-target';
import { useOwnerMedia } from '@/lib/media/use-media';
import { navigateBack } from '@/lib/navigation/navigate-back';
import { useNotebookMutation } from '@/lib/notebook/use-notebook-mutation';
import { useServices } from '@/lib/services/services-context';

interface LibraryEditorOptions<Values extends FieldValues, Fields> {
  kind: LibraryKind;
  /** Undefined for a new record. */
  existingId: string | undefined;
  form: UseFormReturn<Values, unknown, Fields>;
  saveRecord: (database: Database, id: string, fields: Fields) => Promise<void>;
}

interface LibraryEditor {
  owner: MediaOwner;
  isSaving: boolean;
  submitForm: () => void;
}

/**
 * Saves or discards `form`. The first photo of a new record creates its row, so Discard deletes
 * that row with its photos.
 */
export function useLibraryEditor<Values extends FieldValues, Fields>({
  kind,
  existingId,
  form,
  saveRecord,
}: LibraryEditorOptions<Values, Fields>): LibraryEditor {
  const { generateId } = useServices();
  const [id] = useState(() => existingId ?? generateId());
  const isNew = existingId === undefined;

  // The row remains after its last photo is deleted, so this never returns to false.
  const [hasDraftRow, setHasDraftRow] = useState(false);
  const mediaCount = useOwnerMedia(id).data?.length ?? 0;
  if (isNew && mediaCount > 0 && !hasDraftRow) setHasDraftRow(true);

  const deleteMutation = useDeleteLibraryRecord(kind, id);
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty || hasDraftRow, () => {
    dismissToast();
    if (isNew) deleteMutation.mutate();
  });
  const saveMutation = useNotebookMutation(
    ({ database }, fields: Fields) => saveRecord(database, id, fields),
    () => {
      disableDiscardGuard();
      dismissToast();
      if (isNew && kind !== 'inspiration') router.replace(`/${kind}s/${id}`);
      else navigateBack();
    },
  );

  function submitForm(): void {
    // An unchanged record keeps its `updatedAt`, which decides a backup merge.
    if (!isNew && !form.formState.isDirty) return navigateBack();
    void form.handleSubmit(
      (fields) => saveMutation.mutate(fields),
      () => showToast({ message: 'Not saved yet. Check the marked fields.', isError: true }),
    )();
  }

  return {
    owner: { type: kind, id, isNew },
    isSaving: saveMutation.isPending || saveMutation.isSuccess,
    submitForm,
  };
}
