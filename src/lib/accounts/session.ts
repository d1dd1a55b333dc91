import { QueryClient } from '@tanstack/react-query';

import { getApiErrorMessage } from '@/lib/api/api-error';
import type { Account } from '@/lib/api/api-types';
import type { Credentials, FeedApi } from '@/lib/api/feed-api';
import { showToast, type Toast } from '@/lib/feedback/toast';
import { PostQueue } from '@/lib/post-queue/post-queue';
import { QueueStorage, type QueueStorageServices } from '@/lib/post-queue/queue-storage';
import type { CommunityServices } from '@/lib/services/community-services';

import { startQueryPersistence } from './query-persistence';

export type SessionServices = CommunityServices & QueueStorageServices;

/**
 * Everything that belongs to the active account. Sessions share no state, so a late result of one
 * cannot reach another.
 */
export interface Session {
  id: string;
  account: Account;
  api: FeedApi;
  /** Pass it to each query and mutation hook. The client in context belongs to the notebook. */
  queryClient: QueryClient;
  postQueue: PostQueue;
  /** Does nothing once the session is closed: the toast's Undo would act as this account. */
  showToast: (toast: Toast) => void;
  /** Shows `error` with `showToast`. */
  showError: (error: Error) => void;
  /** Stops all background work. The stored cache and queue remain. */
  close: () => Promise<void>;
}

function createSessionQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export async function openSession(
  services: SessionServices,
  account: Account,
  credentials: Credentials,
): Promise<Session> {
  const api = services.createFeedApi(credentials);
  const queryClient = createSessionQueryClient();
  const postQueue = new PostQueue(
    new QueueStorage(services, account.id),
    api,
    services.networkMonitor,
  );
  await postQueue.open();
  const stopQueryPersistence = await startQueryPersistence(queryClient, account.id);
  let isClosed = false;

  function showSessionToast(toast: Toast): void {
    if (!isClosed) showToast(toast);
  }

  return {
    id: services.generateId(),
    account,
    api,
    queryClient,
    postQueue,
    showToast: showSessionToast,
    showError: (error) => showSessionToast({ message: getApiErrorMessage(error), isError: true }),
    close: async () => {
      isClosed = true;
      stopQueryPersistence();
      queryClient.clear();
      await postQueue.close();
    },
  };
}
