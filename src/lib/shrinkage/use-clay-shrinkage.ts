import type { UseQueryResult } from '@tanstack/react-query';

import { useNotebookQuery } from '@/lib/notebook/use-notebook-query';

import { getClayShrinkage, type ClayReference, type ClayShrinkage } from './clay-shrinkage';

export function useClayShrinkage(clay: ClayReference): UseQueryResult<ClayShrinkage | null> {
  return useNotebookQuery(['clay-shrinkage', clay], (database) => getClayShrinkage(database, clay));
}
