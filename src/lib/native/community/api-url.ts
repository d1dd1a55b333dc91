import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 8000;

/** Returns the configured address, or in development the API on the computer that runs Metro. */
export function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl === 'string') return apiUrl;
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return `http://${hostname}:${DEVELOPMENT_API_PORT}`;
}
