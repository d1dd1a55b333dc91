import { HttpFeedApi } from '@/lib/api/http-feed-api';
import type {
  CommunityServices,
  NetworkMonitor,
  TokenStore,
} from '@/lib/services/community-services';
import { createSampleFeedServer } from '@dev/fakes/community/sample-feed-server';
import { createFetchUpload } from '@dev/fakes/fetch-upload';

import { getPreviewApiUrl, isFakeApiSelected } from './api-selection';

const TOKEN_KEY_PREFIX = 'wareboard-preview-token.';

const tokenStore: TokenStore = {
  readToken: async (accountId) => localStorage.getItem(TOKEN_KEY_PREFIX + accountId),
  writeToken: async (accountId, token) => localStorage.setItem(TOKEN_KEY_PREFIX + accountId, token),
  deleteToken: async (accountId) => localStorage.removeItem(TOKEN_KEY_PREFIX + accountId),
};

const browserNetworkMonitor: NetworkMonitor = {
  isOnline: () => navigator.onLine,
  subscribe: (listener) => {
    const controller = new AbortController();
    addEventListener('online', listener, { signal: controller.signal });
    addEventListener('offline', listener, { signal: controller.signal });
    return () => controller.abort();
  },
};

/** The browser owns the image cache, and a page cannot clear it. */
const clearImageCache = (): Promise<void> => Promise.resolve();

const uploadFile = createFetchUpload(async (fileUri) => (await fetch(fileUri)).blob());

export function createPreviewCommunityServices(): CommunityServices {
  if (isFakeApiSelected()) {
    const { createFeedApi, network } = createSampleFeedServer();
    return { createFeedApi, tokenStore, networkMonitor: network, clearImageCache };
  }
  return {
    createFeedApi: (credentials) =>
      new HttpFeedApi({ baseUrl: getPreviewApiUrl(), credentials, uploadFile }),
    tokenStore,
    networkMonitor: browserNetworkMonitor,
    clearImageCache,
  };
}
