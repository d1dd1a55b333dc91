import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { EditorScreen } from '@/components/ui/editor-screen';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { useFormSubmission } from '@/components/ui/use-form-submission';
import { navigateBack } from '@/lib/navigation/navigate-back';
import type { NamedLayer } from '@/lib/pieces/layers/layer-fields';
import { getLayerFormValues, layerFormSchema } from '@/lib/pieces/layers/layer-form';
import { useSaveLayer } from '@/lib/pieces/layers/use-layers';

import { LayerFormFields } from './layer-form-fields';
import { useConfirmLayerDeletion } from './use-confirm-layer-deletion';

interface LayerEditorProps {
  pieceId: string;
  /** Undefined for a new layer. */
  layer?: NamedLayer;
}

export function LayerEditor({ pieceId, layer }: LayerEditorProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(layerFormSchema),
    defaultValues: getLayerFormValues(layer),
    mode: 'onTouched',
  });
  const { isDirty } = form.formState;
  const disableGuard = useDiscardGuard(isDirty);

  function closeEditor(): void {
    disableGuard();
    navigateBack();
  }

  const saveMutation = useSaveLayer(pieceId, layer?.id);
  const confirmDeletion = useConfirmLayerDeletion(closeEditor);
  const { submitForm, isSubmitDisabled } = useFormSubmission(form, async (fields) => {
    // An untouched form would add an empty layer, or make an unchanged one newer in a merge.
    if (isDirty) await saveMutation.mutateAsync(fields);
    closeEditor();
  });

  return (
    <EditorScreen
      title={layer ? 'Edit Layer' : 'New Layer'}
      deleteAction={layer && { label: 'Delete layer', onPress: () => confirmDeletion(layer) }}
      isSaveDisabled={isSubmitDisabled}
      onSave={submitForm}
    >
      <LayerFormFields control={form.control} />
    </EditorScreen>
  );
}
