import { MODERATOR_EMAIL } from '@dev/server/test-server';

import { captureScreen } from './capture-screen';
import {
  clickButton,
  clickControl,
  fillInput,
  loadSampleNotebook,
  openPiece,
} from '../support/app';
import { locatePostCards, signInToFeed } from '../support/community';
import { test } from '../support/fixtures';

test('a new member', async ({ apiServer, launchDevice }) => {
  const page = await launchDevice();
  await clickControl(page, 'tab', 'Feed');
  await clickButton(page, 'Sign in');
  await fillInput(page, 'Email', 'new');
  await clickButton(page, 'Send code');
  await captureScreen(page, 'sign-in-error', 'Send code');
  await fillInput(page, 'Email', 'new@example.com');
  await clickButton(page, 'Send code');
  await captureScreen(page, 'sign-in-code', 'Check your email');
  await fillInput(page, 'Code', await apiServer.readCode('new@example.com'));
  await captureScreen(page, 'sign-in-profile', 'Agree and join');
});

test('the Feed', async ({ apiServer, launchDevice }) => {
  const page = await launchDevice();
  await signInToFeed(page, apiServer, MODERATOR_EMAIL);
  await captureScreen(page, 'feed', 'Serving bowl');
  await clickButton(page, 'Saved posts');
  await captureScreen(page, 'saved-posts-empty', 'No saved posts yet');
  await clickButton(page, 'Back');
  await clickButton(page, 'Search posts');
  await captureScreen(page, 'feed-search', 'In progress');
  await clickButton(page, 'Back');
  const card = locatePostCards(page, 'Serving bowl');
  await clickControl(card, 'link', /Sample Studio/);
  await captureScreen(page, 'feed-author', 'Serving bowl');
  await clickButton(page, 'Back');
  await clickButton(card, 'Save post');
  await clickButton(card, /^\d+ comment/);
  await captureScreen(page, 'post-comments', 'Comments');
  await clickButton(page, /^(View photo|Photo 1 of)/);
  await captureScreen(page, 'post-photos');
  await clickButton(page, 'Close');
  await captureScreen(page, 'post', 'How it was made');
  await page.goto('/library');
  await clickControl(page, 'radio', 'Inspiration');
  await captureScreen(page, 'inspirations-saved-posts', 'Saved from the Feed');
});

test('a post that is shared offline', async ({ apiServer, launchDevice }) => {
  const page = await launchDevice();
  await loadSampleNotebook(page);
  await signInToFeed(page, apiServer, MODERATOR_EMAIL);
  await clickControl(page, 'tab', 'Notebook');
  await openPiece(page, 'Sunday teapot');
  await clickButton(page, 'Share to Feed');
  await fillInput(page, 'Caption', 'The first one that pours without a drip.');
  await captureScreen(page, 'share', 'What other potters will see');
  await page.context().setOffline(true);
  await clickButton(page, 'Post');
  await captureScreen(page, 'feed-offline', 'Queued');
});

test('the Account tab', async ({ apiServer, launchDevice }) => {
  const page = await launchDevice();
  await signInToFeed(page, apiServer, MODERATOR_EMAIL);
  for (const [path, name, expectedText] of [
    ['/account', 'account', 'Moderation'],
    ['/account/profile', 'account-profile', 'Display name'],
    ['/account/blocked', 'account-blocked-empty', 'No one is blocked'],
    ['/moderation', 'moderation', 'Dismiss'],
  ]) {
    await page.goto(path);
    await captureScreen(page, name, expectedText);
  }
});
