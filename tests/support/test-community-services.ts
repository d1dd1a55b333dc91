import { FakeFeedServer } from '@dev/fakes/community/fake-feed-server';

function createMemoryTokenStore() {
  const tokenByAccountId = new Map();
  return {
    readToken: async (accountId) => tokenByAccountId.get(accountId) ?? null,
    writeToken: async (accountId, token) => void tokenByAccountId.set(accountId, token),
    deleteToken: async (accountId) => void tokenByAccountId.delete(accountId),
  };
}

/** Returns the community services, and their `feedServer` for arranging and asserting. */
export function createTestCommunityServices() {
  const feedServer = new FakeFeedServer();
  return {
    feedServer,
    createFeedApi: feedServer.createFeedApi,
    networkMonitor: feedServer.network,
    tokenStore: createMemoryTokenStore(),
    clearImageCache: jest.fn().mockResolvedValue(undefined),
  };
}
