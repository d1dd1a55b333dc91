import Constants from 'expo-constants';

import { getBuildInfo } from '@/lib/settings/build-info';

const DEVELOPMENT_API_PORT = 8000;

/** Returns the configured address, or in development the API on the computer that runs Metro. */
export function getApiUrl(): string {
  const { apiUrl } = getBuildInfo();
  if (apiUrl) return apiUrl;
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return `http://${hostname}:${DEVELOPMENT_API_PORT}`;
}
