import { test as baseTest } from '@playwright/test';

import { API_URL_STORAGE_KEY } from '@dev/preview/api-selection';
import { startTestServer } from '@dev/server/test-server';

import { launchApp } from './app';

export const test = baseTest.extend({
  /** The real API on a temporary database. It starts when the first test requests it. */
  apiServer: [
    async ({ browserName: _browserName }, provide, workerInfo) => {
      const server = await startTestServer({
        corsOrigin: workerInfo.project.use.baseURL,
        withSamplePosts: true,
      });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** Each call returns the page of a fresh install that uses `apiServer`. */
  launchDevice: async ({ browser, apiServer }, provide) => {
    const contexts = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await context.addInitScript(
        ([key, url]) => localStorage.setItem(key, url),
        [API_URL_STORAGE_KEY, apiServer.url],
      );
      const page = await context.newPage();
      await launchApp(page);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
