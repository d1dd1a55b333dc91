import * as SecureStore from 'expo-secure-store';

import { logError } from '@/lib/errors/log-error';
import type { TokenStore } from '@/lib/services/community-services';

// "This device only" keeps a token from being restored to another iPhone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function getTokenKey(accountId: string): string {
  return `session-token.${accountId}`;
}

export const secureTokenStore: TokenStore = {
  readToken: (accountId) =>
    SecureStore.getItemAsync(getTokenKey(accountId), OPTIONS).catch((error: unknown) => {
      // Android cannot decrypt an entry after its Keystore key is lost.
      logError('SecureStore.getItemAsync', error);
      return null;
    }),
  writeToken: (accountId, token) =>
    SecureStore.setItemAsync(getTokenKey(accountId), token, OPTIONS),
  deleteToken: (accountId) => SecureStore.deleteItemAsync(getTokenKey(accountId), OPTIONS),
};
