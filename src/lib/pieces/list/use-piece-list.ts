import { keepPreviousData, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { useNotebookPages, useNotebookQuery } from '@/lib/notebook/use-notebook-query';

import { CARDS_QUERY_KEY, waitForCardFetch } from './card-cache';
import { listFilterOptions, type FilterOptions } from './filter-options';
import {
  countPieces,
  countPiecesByStage,
  hasPieces,
  listPieceCards,
  type PieceCursor,
  type StageCounts,
} from './list-pieces';
import { indexCardsById, type PieceCardData } from './piece-cards';
import type { PieceCriteria, SortOrder } from './piece-criteria';

interface PieceCardsQuery {
  data: PieceCardData[] | undefined;
  isError: boolean;
  refetch: () => Promise<unknown>;
  loadNextPage: () => Promise<void>;
}

export function usePieceCards(criteria: PieceCriteria, sortOrder: SortOrder): PieceCardsQuery {
  const queryClient = useQueryClient();
  const { data, isError, refetch, hasNextPage, fetchNextPage } = useNotebookPages(
    [CARDS_QUERY_KEY, criteria, sortOrder],
    (database, cursor: PieceCursor | null) => listPieceCards(database, criteria, sortOrder, cursor),
  );
  // An advanced card keeps its index, and its new sort key can also put it on a later page.
  const uniqueCards = useMemo(() => data && [...indexCardsById(data).values()], [data]);

  async function loadNextPage(): Promise<void> {
    if (!hasNextPage) return;
    await waitForCardFetch(queryClient);
    await fetchNextPage({ cancelRefetch: false });
  }

  return { data: uniqueCards, isError, refetch, loadNextPage };
}

export function useStageCounts(criteria: PieceCriteria): UseQueryResult<StageCounts> {
  return useNotebookQuery(
    ['stage-counts', criteria],
    (database) => countPiecesByStage(database, criteria),
    { enabled: useIsFocused(), placeholderData: keepPreviousData },
  );
}

export function usePieceCount(criteria: PieceCriteria): UseQueryResult<number> {
  return useNotebookQuery(
    ['piece-count', criteria],
    (database) => countPieces(database, criteria),
    {
      placeholderData: keepPreviousData,
    },
  );
}

export function useFilterOptions(): UseQueryResult<FilterOptions> {
  return useNotebookQuery(['filter-options'], listFilterOptions);
}

export function useHasPieces(): UseQueryResult<boolean> {
  return useNotebookQuery(['has-pieces'], hasPieces);
}
