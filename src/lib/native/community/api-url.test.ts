import Constants from 'expo-constants';

import { getApiUrl } from './api-url';

jest.mock('expo-constants', () => ({ expoConfig: null }));

describe('getApiUrl', () => {
  it.each([
    [{ apiUrl: 'https://api.example.com' }, 'https://api.example.com'],
    [{}, 'http://192.0.2.7:8000'],
  ])('given the settings %j, returns %s', (extra, expectedUrl) => {
    Constants.expoConfig = { version: '1.0.0', hostUri: '192.0.2.7:8081', extra };

    expect(getApiUrl()).toBe(expectedUrl);
  });
});
