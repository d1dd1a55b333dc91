import * as SecureStore from 'expo-secure-store';

import { secureTokenStore } from './secure-token-store';

jest.mock('@/lib/errors/log-error');
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const FIRST_ACCOUNT_ID = '0b9f6c1e-52a7-4d0c-9a55-3f1d2c7e8a01';
const SECOND_ACCOUNT_ID = '7c2d4e90-1b3a-4f6e-8d27-5a9c0e1f2b02';

beforeEach(() => {
  const entries = new Map();
  SecureStore.getItemAsync.mockImplementation(async (key) => entries.get(key) ?? null);
  SecureStore.setItemAsync.mockImplementation(async (key, value) => entries.set(key, value));
  SecureStore.deleteItemAsync.mockImplementation(async (key) => entries.delete(key));
});

describe('secureTokenStore', () => {
  it('keeps one token for each account', async () => {
    await secureTokenStore.writeToken(FIRST_ACCOUNT_ID, 'first');
    await secureTokenStore.writeToken(SECOND_ACCOUNT_ID, 'second');

    await secureTokenStore.deleteToken(FIRST_ACCOUNT_ID);

    expect(await secureTokenStore.readToken(FIRST_ACCOUNT_ID)).toBeNull();
    expect(await secureTokenStore.readToken(SECOND_ACCOUNT_ID)).toBe('second');
  });

  it('writes a device-only entry under a valid key', async () => {
    await secureTokenStore.writeToken(FIRST_ACCOUNT_ID, 'first');

    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
      expect.stringMatching(/^[\w.-]+$/),
      'first',
      {
        keychainAccessible: 'this-device-only',
      },
    );
  });

  it('returns null for an entry that cannot be decrypted', async () => {
    SecureStore.getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'));

    expect(await secureTokenStore.readToken(FIRST_ACCOUNT_ID)).toBeNull();
  });
});
