const STORAGE_KEY = 'wareboard-preview-api';

export function isFakeApiSelected(): boolean {
  return localStorage.getItem(STORAGE_KEY) === 'fake';
}

export function toggleFakeApi(): void {
  localStorage.setItem(STORAGE_KEY, isFakeApiSelected() ? 'http' : 'fake');
  location.assign('/');
}
