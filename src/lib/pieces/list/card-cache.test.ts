import { InfiniteQueryObserver } from '@tanstack/react-query';

import { NOTEBOOK_QUERY_KEY } from '@/lib/notebook/notebook-query-key';
import { createQueryClient } from '@/lib/notebook/query-client';
import { advancePieces } from '@/lib/pieces/advance-pieces';
import { createPieces } from '@/lib/pieces/create-pieces';
import { createTestNotebook } from '@tests/support/test-database';

import { CARDS_QUERY_KEY, refreshCardsInPlace } from './card-cache';
import { listPieceCards } from './list-pieces';
import { EMPTY_CRITERIA } from './piece-criteria';

describe('refreshCardsInPlace', () => {
  it('is not overwritten by a fetch that read the card before the write', async () => {
    const notebook = await createTestNotebook();
    const pieceIds = await createPieces(notebook, {});
    const outdatedPage = await listPieceCards(notebook.database, EMPTY_CRITERIA, 'newest', null);
    await advancePieces(notebook.database, pieceIds);
    const queryClient = createQueryClient();
    const observer = new InfiniteQueryObserver(queryClient, {
      queryKey: [NOTEBOOK_QUERY_KEY, CARDS_QUERY_KEY],
      queryFn: () => new Promise((resolve) => setImmediate(resolve, outdatedPage)),
      initialPageParam: null,
      getNextPageParam: () => null,
    });
    observer.subscribe(jest.fn());

    await Promise.all([observer.refetch(), refreshCardsInPlace(queryClient, notebook, pieceIds)]);

    expect(observer.getCurrentResult().data.pages[0].items).toMatchObject([{ stage: 'trimmed' }]);
  });
});
