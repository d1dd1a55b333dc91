import { HttpFeedApi } from '@/lib/api/http-feed-api';
import type { CommunityServices } from '@/lib/services/community-services';

import { getApiUrl } from './api-url';
import { clearImageCache } from './image-cache';
import { uploadNativeFile } from './native-upload';
import { createNetInfoMonitor } from './net-info-monitor';
import { secureTokenStore } from './secure-token-store';

export function createNativeCommunityServices(): CommunityServices {
  return {
    createFeedApi: (credentials) =>
      new HttpFeedApi({ baseUrl: getApiUrl(), credentials, uploadFile: uploadNativeFile }),
    tokenStore: secureTokenStore,
    networkMonitor: createNetInfoMonitor(),
    clearImageCache,
  };
}
