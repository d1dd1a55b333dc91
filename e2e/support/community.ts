import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';

import { expect } from '@playwright/test';

import { HttpFeedApi } from '@/lib/api/http-feed-api';
import { createFetchUpload } from '@dev/fakes/fetch-upload';

import { clickButton, clickControl } from './app';

export const MARA_EMAIL = 'mara@example.com';
export const THEO_EMAIL = 'theo@example.com';

const SOCKET_IO_CONNECT_PACKET = '40';

/** Completes the open sign-in screen for an existing member. */
export async function submitSignIn(page, apiServer, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await clickButton(page, 'Send code');
  await page.getByRole('textbox', { name: 'Code' }).fill(await apiServer.readCode(email));
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeHidden();
}

/** Signs in from the Feed tab and waits for the first page. */
export async function signInToFeed(page, apiServer, email) {
  await clickControl(page, 'tab', 'Feed');
  await clickButton(page, 'Sign in');
  await submitSignIn(page, apiServer, email);
  await expect(page.getByTestId('post-card').first()).toBeVisible();
}

/** Matches the cards on the visible screen that contain `text`. */
export function locatePostCards(page, text) {
  return page.getByTestId('post-card').filter({ hasText: text, visible: true });
}

/** Resolves when the server accepts the page's socket. Call it before signing in. */
export function waitForLiveConnection(page) {
  return new Promise((resolve) => {
    page.on('websocket', (socket) => {
      socket.on('framereceived', ({ payload }) => {
        if (String(payload).startsWith(SOCKET_IO_CONNECT_PACKET)) resolve(socket);
      });
    });
  });
}

/** Returns the `FeedApi` of a new member, which runs in the test process. */
export async function createApiMember(apiServer) {
  const options = { baseUrl: apiServer.url, uploadFile: createFetchUpload(openAsBlob) };
  const anonymousApi = new HttpFeedApi({ ...options, credentials: null });
  const email = `${randomUUID()}@example.com`;
  await anonymousApi.requestCode(email);
  const { token } = await anonymousApi.verifyCode(email, await apiServer.readCode(email));
  return new HttpFeedApi({ ...options, credentials: { token, onUnauthorized: () => undefined } });
}

export async function publishPost(api, pieceTitle) {
  const { remoteKey } = await api.uploadMedia('assets/images/icon.png');
  return api.createPost({
    idempotencyKey: randomUUID(),
    pieceTitle,
    stage: 'finished',
    caption: '',
    mediaKeys: [remoteKey],
  });
}
