import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import type { Material } from '@/lib/database/schema';
import { useNotebookPages, useNotebookQuery } from '@/lib/notebook/use-notebook-query';

import {
  countMaterialsByType,
  listBrands,
  listMaterials,
  type MaterialFilter,
  type MaterialListItem,
  type MaterialTypeCount,
} from './list-materials';
import { getMaterial } from './materials';

export function useMaterials(filter: MaterialFilter): UseInfiniteQueryResult<MaterialListItem[]> {
  return useNotebookPages(['materials', filter], (database, cursor: number | null) =>
    listMaterials(database, filter, cursor),
  );
}

export function useMaterial(id: string): UseQueryResult<Material | null> {
  return useNotebookQuery(['material', id], (database) => getMaterial(database, id));
}

export function useMaterialTypeCounts(): MaterialTypeCount[] {
  return useNotebookQuery(['material-type-counts'], countMaterialsByType).data ?? [];
}

export function useBrands(): string[] {
  return useNotebookQuery(['brands'], listBrands).data ?? [];
}
