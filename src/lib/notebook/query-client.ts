import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { logError } from '@/lib/errors/log-error';
import { UserError } from '@/lib/errors/user-error';

/**
 * Returns the app's query client. Its defaults suit data on the phone, which is available offline
 * and changes only through a mutation.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      onError: (error, query) => logError(`query ${query.queryHash}`, error),
    }),
    mutationCache: new MutationCache({
      onError: (error) => {
        if (!(error instanceof UserError)) logError('mutation', error);
      },
    }),
  });
}
