import type { UseQueryResult } from '@tanstack/react-query';

import { useNotebookMutation, type NotebookMutation } from '@/lib/notebook/use-notebook-mutation';
import { useNotebookQuery } from '@/lib/notebook/use-notebook-query';

import type { LayerFields, NamedLayer } from './layer-fields';
import { addLayer, deleteLayer, getLayer, moveLayer, updateLayer } from './layer-repository';

export function useLayer(layerId: string): UseQueryResult<NamedLayer | null> {
  return useNotebookQuery(['layer', layerId], (database) => getLayer(database, layerId));
}

/** Updates the layer `layerId`, or adds a layer to the piece if `layerId` is undefined. */
export function useSaveLayer(
  pieceId: string,
  layerId: string | undefined,
): NotebookMutation<LayerFields> {
  return useNotebookMutation((notebook, fields: LayerFields) =>
    layerId ? updateLayer(notebook.database, layerId, fields) : addLayer(notebook, pieceId, fields),
  );
}

export function useDeleteLayer(onDeleted?: () => void): NotebookMutation<string> {
  return useNotebookMutation(
    ({ database }, layerId: string) => deleteLayer(database, layerId),
    onDeleted,
  );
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
