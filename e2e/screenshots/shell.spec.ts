import { test } from '@playwright/test';

import { captureScreen } from './capture-screen';
import { clickButton, clickControl } from '../support/app';

test('a fresh install', async ({ page }) => {
  await page.goto('/');
  await captureScreen(page, 'onboarding', 'Remember how you made');
  await clickButton(page, 'Continue without an account');
  await captureScreen(page, 'notebook-empty', 'No pieces yet');
  await clickControl(page, 'tab', 'Library');
  await captureScreen(page, 'materials-empty', 'No materials yet');
  await clickControl(page, 'radio', 'Recipes');
  await captureScreen(page, 'recipes-empty', 'No recipes yet');
  await clickControl(page, 'radio', 'Inspiration');
  await captureScreen(page, 'inspirations-empty', 'No ideas yet');
  await clickControl(page, 'tab', 'Feed');
  await captureScreen(page, 'feed-signed-out', 'Sign in to join the community');
  await clickControl(page, 'tab', 'Account');
  await captureScreen(page, 'account-signed-out', 'On this phone');

  for (const [path, name, expectedText] of [
    ['/folders', 'folders-empty', 'No folders yet'],
    ['/settings', 'settings', 'Cone temperatures'],
    ['/about', 'about', 'Your privacy'],
    ['/pieces/deleted', 'piece-deleted', 'isn’t here'],
    ['/unknown', 'unknown-route', 'nothing at this link'],
  ]) {
    await page.goto(path);
    await captureScreen(page, name, expectedText);
  }
});

test('a database that fails to open', async ({ page, context }) => {
  await page.goto('/');
  await clickButton(page, 'Continue without an account');
  // Only one tab can open the preview's database.
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await captureScreen(secondPage, 'database-error', 'didn’t open');
});
