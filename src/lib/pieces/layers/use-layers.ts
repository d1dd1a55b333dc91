import { useNotebookMutation, type NotebookMutation } from '@/lib/notebook/use-notebook-mutation';

import type { LayerFields } from './layer-fields';
import { addLayer, deleteLayer, moveLayer, updateLayer } from './layer-repository';

/** Updates the layer `layerId`, or adds a layer to the piece if `layerId` is undefined. */
export function useSaveLayer(pieceId: string, layerId?: string): NotebookMutation<LayerFields> {
  return useNotebookMutation((notebook, fields: LayerFields) =>
    layerId ? updateLayer(notebook.database, layerId, fields) : addLayer(notebook, pieceId, fields),
  );
}

export function useDeleteLayer(): NotebookMutation<string> {
  return useNotebookMutation(({ database }, layerId: string) => deleteLayer(database, layerId));
}

interface LayerMove {
  layerId: string;
  targetIndex: number;
}

export function useMoveLayer(pieceId: string): NotebookMutation<LayerMove> {
  return useNotebookMutation(({ database }, { layerId, targetIndex }: LayerMove) =>
    moveLayer(database, pieceId, layerId, targetIndex),
  );
}
