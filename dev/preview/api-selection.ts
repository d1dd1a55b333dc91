const API_KIND_STORAGE_KEY = 'wareboard-preview-api';

/** End-to-end tests store the address of their own server under this key. */
export const API_URL_STORAGE_KEY = 'wareboard-preview-api-url';

export function getPreviewApiUrl(): string {
  return localStorage.getItem(API_URL_STORAGE_KEY) ?? `http://${location.hostname}:8000`;
}

export function isFakeApiSelected(): boolean {
  return localStorage.getItem(API_KIND_STORAGE_KEY) === 'fake';
}

export function toggleFakeApi(): void {
  localStorage.setItem(API_KIND_STORAGE_KEY, isFakeApiSelected() ? 'http' : 'fake');
  location.assign('/');
}
