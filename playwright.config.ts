import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/find-chromium';

const previewPort = process.env.PREVIEW_PORT ?? '8083';
const previewUrl = `http://localhost:${previewPort}`;

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  // The first test waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  workers: 1,
  forbidOnly: process.env.CI !== undefined,
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npx expo start dev/preview --offline --no-dev --port ${previewPort}`,
    url: `${previewUrl}/status`,
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    timeout: 120_000,
  },
});
