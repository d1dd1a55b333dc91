import type { Credentials, FeedApi } from '@/lib/api/feed-api';

/** Encrypted storage for one session token per account. */
export interface TokenStore {
  /** Returns null if there is no token, or if it cannot be read. */
  readToken: (accountId: string) => Promise<string | null>;
  writeToken: (accountId: string, token: string) => Promise<void>;
  deleteToken: (accountId: string) => Promise<void>;
}

export interface NetworkMonitor {
  /** False only if the system reports that there is no connection. */
  isOnline: () => boolean;
  /** Calls `listener` when the result of `isOnline` changes. Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}

export interface CommunityServices {
  /** With null `credentials`, only `requestCode` and `verifyCode` succeed. */
  createFeedApi: (credentials: Credentials | null) => FeedApi;
  tokenStore: TokenStore;
  networkMonitor: NetworkMonitor;
  /** Deletes the downloaded photos. All accounts share one image cache. */
  clearImageCache: () => Promise<void>;
}
