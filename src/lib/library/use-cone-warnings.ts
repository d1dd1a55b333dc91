import { useNotebookQuery } from '@/lib/notebook/use-notebook-query';

import { listConeWarnings } from './piece-cone-warnings';

export function useConeWarnings(pieceId: string): string[] {
  const query = useNotebookQuery(['cone-warnings', pieceId], (database) =>
    listConeWarnings(database, pieceId),
  );
  return query.data ?? [];
}
