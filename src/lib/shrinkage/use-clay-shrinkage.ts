import type { UseQueryResult } from '@tanstack/react-query';

import { useNotebookQuery } from '@/lib/notebook/use-notebook-query';

import { getClayShrinkage, type ClayShrinkage } from './clay-shrinkage';

export function useClayShrinkage(clayName: string): UseQueryResult<ClayShrinkage | null> {
  return useNotebookQuery(['clay-shrinkage', clayName], (database) =>
    getClayShrinkage(database, clayName),
  );
}
