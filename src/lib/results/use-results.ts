import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import type { LibraryReference } from '@/lib/library/choices';
import { useNotebookPages } from '@/lib/notebook/use-notebook-query';

import { listResults, type PieceResult } from './list-results';

export function useResults(reference: LibraryReference): UseInfiniteQueryResult<PieceResult[]> {
  return useNotebookPages(['results', reference], (database, cursor: number | null) =>
    listResults(database, reference, cursor),
  );
}
