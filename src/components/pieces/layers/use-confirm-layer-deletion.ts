import { confirmDestructiveAction } from '@/components/ui/choice-dialog';
import { getLayerTitle, type NamedLayer } from '@/lib/pieces/layers/layer-fields';
import { useDeleteLayer } from '@/lib/pieces/layers/use-layers';

/** Returns a function that deletes a layer after a confirmation. */
export function useConfirmLayerDeletion(onDeleted?: () => void): (layer: NamedLayer) => void {
  const deleteMutation = useDeleteLayer(onDeleted);
  return (layer) =>
    confirmDestructiveAction({
      title: 'Delete this layer?',
      message: `${getLayerTitle(layer)} will be removed from this piece. This can’t be undone.`,
      confirmLabel: 'Delete',
      onConfirm: () => deleteMutation.mutate(layer.id),
    });
}
