import type { UseQueryResult } from '@tanstack/react-query';

import { useNotebookQuery } from '@/lib/notebook/use-notebook-query';

import { getPieceDetail, type PieceDetail } from './piece-detail';

/** A part of the result that a refresh leaves equal keeps its identity, so `memo` can skip it. */
export function usePieceDetail(pieceId: string): UseQueryResult<PieceDetail | null> {
  return useNotebookQuery(['piece-detail', pieceId], (database) =>
    getPieceDetail(database, pieceId),
  );
}
