import { matchQuery, type InfiniteData, type QueryClient } from '@tanstack/react-query';

import type { Notebook } from '@/lib/notebook/notebook-context';
import { NOTEBOOK_QUERY_KEY } from '@/lib/notebook/notebook-query-key';

import type { PiecePage } from './list-pieces';
import { indexCardsById, readPieceCards, type PieceCardData } from './piece-cards';

export const CARDS_QUERY_KEY = 'piece-cards';

const CARD_QUERIES = { queryKey: [NOTEBOOK_QUERY_KEY, CARDS_QUERY_KEY] };

/**
 * Refreshes the notebook queries without refetching the card list: only the cards of `pieceIds` are
 * read, and each keeps its index. The list is sorted and filtered again when it next gains focus.
 */
export async function refreshCardsInPlace(
  queryClient: QueryClient,
  { database }: Pick<Notebook, 'database'>,
  pieceIds: readonly string[],
): Promise<void> {
  const cardsById = indexCardsById(
    await database.runQuery((executor) => readPieceCards(executor, pieceIds)),
  );
  // A fetch in progress holds pages from before the write, and would overwrite the new cards.
  await waitForCardFetch(queryClient);
  queryClient.setQueriesData<InfiniteData<PiecePage>>(
    CARD_QUERIES,
    (data) => data && { ...data, pages: data.pages.map((page) => replaceCards(page, cardsById)) },
  );
  await queryClient.invalidateQueries({ ...CARD_QUERIES, refetchType: 'none' });
  await queryClient.invalidateQueries({
    queryKey: [NOTEBOOK_QUERY_KEY],
    predicate: (query) => !matchQuery(CARD_QUERIES, query),
  });
}

/** Like `refreshCardsInPlace`, but refetches a list that lacks one of `pieceIds`, so it can return. */
export function restoreCards(
  queryClient: QueryClient,
  notebook: Pick<Notebook, 'database'>,
  pieceIds: readonly string[],
): Promise<void> {
  const loadedCards = queryClient
    .getQueriesData<InfiniteData<PiecePage>>(CARD_QUERIES)
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items);
  const cardsById = indexCardsById(loadedCards);
  return pieceIds.every((pieceId) => cardsById.has(pieceId))
    ? refreshCardsInPlace(queryClient, notebook, pieceIds)
    : queryClient.invalidateQueries({ queryKey: [NOTEBOOK_QUERY_KEY] });
}

/** Resolves when the card fetch that is in progress, if any, has settled. */
export function waitForCardFetch(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    { ...CARD_QUERIES, fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
}

function replaceCards(page: PiecePage, cardsById: Map<string, PieceCardData>): PiecePage {
  return { ...page, items: page.items.map((card) => cardsById.get(card.id) ?? card) };
}
